import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { File, Paths, resetFileSystem } from '@/tests/doubles/expoFileSystem';

import { pdfExporter } from './pdfExporter';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/doubles/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = {
  html: '<!DOCTYPE html><style>@page { margin: 40pt; }</style><p>Kitchen</p>',
  fileName: 'Kitchen.pdf',
  page: { width: 595, height: 842, margin: 40 },
};
const PRINT_RESULT = { uri: 'file:///Print/uuid.pdf', numberOfPages: 1 };

const printToFile = jest.mocked(printToFileAsync);

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  printToFile.mockResolvedValue({ ...PRINT_RESULT, base64: btoa('%PDF') });
});

test('returns a file in the cache with the requested name', async () => {
  expect(await pdfExporter.createPdf(REPORT)).toBe(`${Paths.cache}/Kitchen.pdf`);
});

test('writes the decoded PDF', async () => {
  expect(await new File(await pdfExporter.createPdf(REPORT)).text()).toBe('%PDF');
});

test('passes the page layout to the renderer', async () => {
  await pdfExporter.createPdf(REPORT);

  expect(printToFile.mock.lastCall?.[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('keeps the CSS page margin only where the margins option is ignored', async () => {
  await pdfExporter.createPdf(REPORT);

  const lastPageRule = printToFile.mock.lastCall?.[0]?.html?.match(/@page {.*?}/g)?.at(-1);
  expect(lastPageRule).toBe(
    Platform.OS === 'ios' ? '@page { margin: 0; }' : '@page { margin: 40pt; }',
  );
});

test('rejects when the renderer returns no content', async () => {
  printToFile.mockResolvedValue(PRINT_RESULT);

  await expect(pdfExporter.createPdf(REPORT)).rejects.toThrow('no base64 content');
});

test('shares the file as a PDF', async () => {
  await pdfExporter.sharePdf('file:///Kitchen.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///Kitchen.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
