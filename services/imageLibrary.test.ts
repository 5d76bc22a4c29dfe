import {
  launchImageLibraryAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { File, resetFileSystem } from '@/tests/doubles/expoFileSystem';

import { imageLibrary } from './imageLibrary';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/doubles/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@/tests/doubles/expoImageManipulator'),
);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const IMAGE_URI = 'file:///picked.png';

const launchLibrary = jest.mocked(launchImageLibraryAsync);

function setPermission(status: PermissionStatus) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: false,
    expires: 'never',
  });
}

function selectImage(width: number, height: number) {
  launchLibrary.mockResolvedValue({ canceled: false, assets: [{ uri: IMAGE_URI, width, height }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  setPermission(PermissionStatus.GRANTED);
  selectImage(1500, 300);
});

test('returns the dimensions and the byte count of the picked file', async () => {
  await new File(IMAGE_URI).write('x'.repeat(2048));

  expect(await imageLibrary.pickImage()).toEqual({
    status: 'picked',
    image: { uri: IMAGE_URI, width: 1500, height: 300, byteCount: 2048 },
  });
});

test('asks for the original file, neither cropped nor recompressed', async () => {
  await imageLibrary.pickImage();

  expect(launchLibrary.mock.lastCall?.[0]).toMatchObject({
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test('reports a denied permission without opening the picker', async () => {
  setPermission(PermissionStatus.DENIED);

  expect(await imageLibrary.pickImage()).toEqual({ status: 'permissionDenied' });
  expect(launchLibrary).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await imageLibrary.pickImage()).toEqual({ status: 'cancelled' });
});

test.each([0, -1])('rejects an undecodable file, reported with dimensions of %d', async (side) => {
  selectImage(side, side);

  await expect(imageLibrary.pickImage()).rejects.toThrow('Cannot decode');
});

test('crops, then resizes, then saves as PNG', async () => {
  const crop = { originX: 10, originY: 20, width: 1000, height: 200 };
  const size = { width: 512, height: 102 };

  const base64 = await imageLibrary.renderPng(IMAGE_URI, crop, size);

  expect(JSON.parse(atob(base64))).toEqual({
    uri: IMAGE_URI,
    operations: [{ crop }, { resize: size }],
    format: 'png',
  });
});
