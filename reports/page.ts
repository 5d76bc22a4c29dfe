import type { ReportPage } from './types';

const A4: ReportPage = { width: 595, height: 842, margin: 42 };
const US_LETTER: ReportPage = { width: 612, height: 792, margin: 42 };
const US_LETTER_COUNTRY_CODES = ['US', 'CA'];

export function getReportPage(countryCode: string): ReportPage {
  return US_LETTER_COUNTRY_CODES.includes(countryCode) ? US_LETTER : A4;
}
