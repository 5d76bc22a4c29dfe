export const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' };
export const INDONESIAN_LOCALE = { languageTag: 'id-ID', regionCode: 'ID', decimalSeparator: ',' };
