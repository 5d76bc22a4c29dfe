import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { File, Paths, resetFileSystem } from '@/tests/doubles/expoFileSystem';

import { backupFiles } from './backupFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/doubles/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function selectDocument(text: string) {
  const file = new File(Paths.cache, 'picked');
  await file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'backup.json', lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

test('writes the named file before the share sheet opens', async () => {
  let sharedText;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await backupFiles.share('backup.json', '{}');

  expect([jest.mocked(shareAsync).mock.lastCall?.[0], sharedText]).toEqual([
    `${Paths.cache}/backup.json`,
    '{}',
  ]);
});

test('reads the text of the picked file', async () => {
  await selectDocument('"Küche"');

  expect(await (await backupFiles.pick())?.readText()).toBe('"Küche"');
});

test('measures a file whose provider reports no size', async () => {
  await selectDocument('"Küche"');

  expect((await backupFiles.pick())?.byteCount).toBe(8);
});

test('offers files of every type', async () => {
  await selectDocument('{}');
  await backupFiles.pick();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await backupFiles.pick()).toBeNull();
});
