import type { HostInstance } from 'react-native';

import type { CropRegion, ImageSize } from '@/domain/logo';
import type { PageLayout } from '@/domain/types';

import type { Billing } from './billing';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string;
}

export interface PdfExporter {
  /** Renders `html` to a temporary file named `fileName` and returns its URI. It can stall. */
  createPdf(document: { html: string; fileName: string; page: PageLayout }): Promise<string>;
  /** Resolves when the share sheet closes. */
  sharePdf(uri: string): Promise<void>;
}

export interface PickedImage extends ImageSize {
  uri: string;
  byteCount: number;
}

export type ImagePickResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface ImageLibrary {
  /** Rejects when the chosen file is not a readable image. */
  pickImage(): Promise<ImagePickResult>;
  /** Crops, then resizes to `size`, and returns a PNG as base64. */
  renderPng(uri: string, crop: CropRegion, size: ImageSize): Promise<string>;
  openPermissionSettings(): Promise<void>;
}

/** PNG files in the document directory, addressed by name. */
export interface LogoFiles {
  write(fileName: string, base64: string): Promise<void>;
  /** Returns the content as base64, or `null` when the file does not exist. */
  read(fileName: string): Promise<string | null>;
  remove(fileName: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  share(fileName: string, text: string): Promise<void>;
  /** Returns `null` when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export interface ScreenReader {
  moveFocus(view: HostInstance): void;
}

export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  locale: DeviceLocale;
  pdfExporter: PdfExporter;
  imageLibrary: ImageLibrary;
  logoFiles: LogoFiles;
  backupFiles: BackupFiles;
  screenReader: ScreenReader;
}
