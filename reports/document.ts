import type { PageLayout } from '@/domain/types';

import { html, type Html, type HtmlContent } from './html';
import { BASE_STYLES } from './styles/base';
import { buildPageStyles } from './styles/page';
import { TABLE_STYLES } from './styles/table';
import type { ReportContext } from './types';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
/** Longer formatted amounts do not fit three abreast on a phone. */
const MAX_SHORT_AMOUNT_LENGTH = 10;

export function renderDocument(
  { project, title, isOwnCopy, date, t, formatters, formatAmount }: ReportContext,
  { body, styles, page }: { body: HtmlContent; styles: string; page: PageLayout },
): Html {
  const footerText = [title, formatters.formatDate(date), isOwnCopy && t('report.ownCopy.label')]
    .filter(Boolean)
    .join(' · ');
  // A style element does not decode entities, so its content cannot be escaped. No user text is in it.
  const styleElement: Html = {
    source: `<style>${buildPageStyles(page, footerText)}${BASE_STYLES}${TABLE_STYLES}${styles}</style>`,
  };
  const hasLongAmounts = formatAmount(project.snapshot.high).length > MAX_SHORT_AMOUNT_LENGTH;

  return html`<!doctype html>
    <html lang="${t('report.languageTag')}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${title}: ${project.name}</title>
        ${styleElement}
      </head>
      <body class="${hasLongAmounts ? 'long-amounts' : 'short-amounts'}">
        <main>${body}</main>
      </body>
    </html>`;
}
