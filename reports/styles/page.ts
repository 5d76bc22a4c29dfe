import type { PageLayout } from '@/domain/types';

import { COLORS, FONT_FAMILY } from './tokens';

/** `footerText` is not escaped for HTML, so it must hold no user text. WebKit omits the footer. */
export function buildPageStyles({ width, height, margin }: PageLayout, footerText: string): string {
  const footerStyle = `font: 7.5pt ${FONT_FAMILY}; color: ${COLORS.secondary};`;
  return `
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-left { content: ${JSON.stringify(footerText)}; ${footerStyle} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
}`;
}
