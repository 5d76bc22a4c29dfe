import { renderClientReport } from './clientReport';
import { renderDocument } from './document';
import { buildFileName } from './fileName';
import { getReportPage } from './page';
import { renderProjectReport } from './projectReport';
import { renderQuoteRequest } from './quoteRequest';
import { CLIENT_STYLES } from './styles/client';
import { PROJECT_STYLES } from './styles/project';
import { QUOTE_REQUEST_STYLES } from './styles/quoteRequest';
import type { Report, ReportContext, ReportRequest } from './types';

export type { Report, ReportKind, ReportRequest } from './types';

// Each kind has its own styles, so that a client report's source names no internal figure.
const TEMPLATES = {
  project: { renderBody: renderProjectReport, styles: PROJECT_STYLES },
  client: { renderBody: renderClientReport, styles: CLIENT_STYLES },
  quoteRequest: { renderBody: renderQuoteRequest, styles: QUOTE_REQUEST_STYLES },
};

export function buildReport(request: ReportRequest): Report {
  const { kind, project, business, date, t, formatters } = request;
  const isOwnCopy = kind === 'project' && business !== null;
  const context: ReportContext = {
    ...request,
    title: t(`report.titles.${isOwnCopy ? 'ownCopy' : kind}`),
    isOwnCopy,
    formatAmount: (amount) => formatters.formatMoney(amount, project.snapshot.currency),
  };
  const { renderBody, styles } = TEMPLATES[kind];
  const page = getReportPage(project.countryCode);

  return {
    html: renderDocument(context, { body: renderBody(context), styles, page }).source,
    fileName: buildFileName(project.name, context.title, date),
    page,
  };
}
