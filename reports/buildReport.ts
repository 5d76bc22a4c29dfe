import { buildFileName } from './fileName';
import { html, renderUserText } from './html';
import { getReportPage } from './page';
import type { Report, ReportRequest } from './types';

export type { Report, ReportKind, ReportRequest } from './types';

export function buildReport({ kind, project, date, t }: ReportRequest): Report {
  const title = t(`report.titles.${kind}`);
  return {
    html: html`<!doctype html>
      <title>${title}</title>
      <h1>${renderUserText(project.name)}</h1>`.source,
    fileName: buildFileName(project.name, title, date),
    page: getReportPage(project.countryCode),
  };
}
