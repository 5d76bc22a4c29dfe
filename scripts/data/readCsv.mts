import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

export const countryCodeCell = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
export const currencyCell = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
export const integerCell = v.pipe(v.string(), v.digits(), v.transform(Number));
export const positiveNumberCell = v.pipe(
  v.string(),
  v.decimal(),
  v.transform(Number),
  v.gtValue(0),
);
export const emptyCell = v.pipe(
  v.literal(''),
  v.transform(() => null),
);
export const listCell = v.pipe(
  v.string(),
  v.transform((text) => (text === '' ? [] : text.split('|'))),
);

/** Only `rowSchema` converts cells, so the country code `NA` (Namibia) stays a string. */
export function readCsv<Row>(filePath: string, rowSchema: v.GenericSchema<unknown, Row>): Row[] {
  const records: unknown[] = parse(readFileSync(filePath), { bom: true, columns: true });
  return records.map((record, index) => {
    const result = v.safeParse(rowSchema, record);
    if (result.success) return result.output;
    throw new Error(`${filePath}, row ${index + 2}:\n${v.summarize(result.issues)}`);
  });
}
