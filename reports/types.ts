import type { TFunction } from 'i18next';

import type { BusinessDetails, PageLayout, Project } from '@/domain/types';
import type { Formatters } from '@/i18n/formatters';

export type ReportKind = 'project' | 'client' | 'quoteRequest';

export interface ReportRequest {
  kind: ReportKind;
  project: Project;
  /** `null` unless the trade tier is active. */
  business: (BusinessDetails & { logoBase64: string | null }) | null;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  t: TFunction;
  formatters: Formatters;
}

/** A request with the values that its sections share. */
export interface ReportContext extends ReportRequest {
  title: string;
  /** A trade user's project report, which shows the markup. */
  isOwnCopy: boolean;
  /** Formats whole units of the project's currency. */
  formatAmount(amount: number): string;
}

export interface Report {
  html: string;
  fileName: string;
  page: PageLayout;
}
