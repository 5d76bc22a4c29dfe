import { jest } from '@jest/globals';

import { createFakeBilling } from '@/dev/fakeBilling';
import type {
  BackupFiles,
  DeviceLocale,
  ImageLibrary,
  LogoFiles,
  PdfExporter,
  PickedFile,
  Services,
} from '@/services/types';

import { LOGO_BASE64, seedStorage, type StorageSeed } from './builders';
import { createFakeStorage } from './fakeStorage';

export interface FakeServicesOptions extends StorageSeed {
  /** Raw storage entries, for fixtures and unreadable records. */
  entries?: Record<string, string>;
  /** Base64 content by file name. */
  logos?: Record<string, string>;
  locale?: Partial<DeviceLocale>;
}

export const PICKED_IMAGE = {
  uri: 'file:///cache/picked.png',
  width: 1500,
  height: 300,
  byteCount: 40_000,
};

export function createPickedFile(text: string): PickedFile {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

function createFakeLogoFiles(logos: Record<string, string> = {}) {
  const files = new Map(Object.entries(logos));
  return {
    files,
    write: jest.fn<LogoFiles['write']>(async (fileName, base64) => {
      files.set(fileName, base64);
    }),
    read: jest.fn<LogoFiles['read']>(async (fileName) => files.get(fileName) ?? null),
    remove: jest.fn<LogoFiles['remove']>(async (fileName) => {
      files.delete(fileName);
    }),
  };
}

/** In-memory services. `options.entitlement` is both the cache and the app store's response. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const storage = createFakeStorage(options.entries);
  seedStorage(storage, options);
  return {
    storage,
    billing: createFakeBilling({ entitlement: options.entitlement }),
    locale: { languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.', ...options.locale },
    pdfExporter: {
      createPdf: jest.fn<PdfExporter['createPdf']>(
        async ({ fileName }) => `file:///cache/${fileName}`,
      ),
      sharePdf: jest.fn<PdfExporter['sharePdf']>(async () => undefined),
    },
    imageLibrary: {
      pickImage: jest.fn<ImageLibrary['pickImage']>(async () => ({
        status: 'picked',
        image: PICKED_IMAGE,
      })),
      renderPng: jest.fn<ImageLibrary['renderPng']>(async () => LOGO_BASE64),
      openPermissionSettings: jest.fn<ImageLibrary['openPermissionSettings']>(
        async () => undefined,
      ),
    },
    logoFiles: createFakeLogoFiles(options.logos),
    backupFiles: {
      share: jest.fn<BackupFiles['share']>(async () => undefined),
      pick: jest.fn<BackupFiles['pick']>(async () => null),
    },
    screenReader: { moveFocus: jest.fn() },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
