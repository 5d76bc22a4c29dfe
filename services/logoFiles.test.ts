import { File, moveContainer, Paths, resetFileSystem } from '@/tests/doubles/expoFileSystem';

import { logoFiles } from './logoFiles';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/doubles/expoFileSystem'));

const LOGO_BASE64 = Buffer.from('PNG bytes').toString('base64');

beforeEach(resetFileSystem);

test('writes the decoded bytes to the document directory', async () => {
  await logoFiles.write('logo.png', LOGO_BASE64);

  expect(await new File(Paths.document, 'logo.png').text()).toBe('PNG bytes');
});

test('reads the logo after the path of the document directory changes', async () => {
  await logoFiles.write('logo.png', LOGO_BASE64);
  moveContainer('file:///containers/updated');

  expect(await logoFiles.read('logo.png')).toBe(LOGO_BASE64);
});

test('reads null for a missing file', async () => {
  expect(await logoFiles.read('logo.png')).toBeNull();
});

test('removes a file', async () => {
  await logoFiles.write('logo.png', LOGO_BASE64);
  await logoFiles.remove('logo.png');

  expect(await logoFiles.read('logo.png')).toBeNull();
});

test('ignores the removal of a missing file', async () => {
  await expect(logoFiles.remove('logo.png')).resolves.toBeUndefined();
});
