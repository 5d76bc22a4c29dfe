import type { PageLayout } from '@/domain/types';

const A4: PageLayout = { width: 595, height: 842, margin: 42 };
const US_LETTER: PageLayout = { width: 612, height: 792, margin: 42 };
const US_LETTER_COUNTRY_CODES = ['US', 'CA'];

export function getReportPage(countryCode: string): PageLayout {
  return US_LETTER_COUNTRY_CODES.includes(countryCode) ? US_LETTER : A4;
}
