import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

/** The marks that pdftotext adds around right-to-left text. */
const BIDI_CONTROL_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** Collapses whitespace, and maps no-break spaces and Arabic presentation forms to plain ones. */
export function normalizeText(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
}

export function readReportHtml(page: Page): Promise<string> {
  return page.getByTitle('Report preview').getAttribute('srcdoc');
}

/** Prints the report that `page` is previewing and returns the text of each PDF page. */
export async function printReport(page: Page): Promise<string[]> {
  const html = await readReportHtml(page);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: true });
  await printPage.close();

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  // A form feed terminates every page, including the last.
  return text.split('\f').slice(0, -1).map(normalizeText);
}
