import { File, Paths } from 'expo-file-system';

import type { LogoFiles } from './types';

/** Resolved on every call, because iOS moves the document directory when the app is updated. */
function resolveFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const logoFiles: LogoFiles = {
  async write(fileName, base64) {
    await resolveFile(fileName).write(base64, { encoding: 'base64' });
  },

  async read(fileName) {
    const file = resolveFile(fileName);
    return file.exists ? file.base64() : null;
  },

  async remove(fileName) {
    const file = resolveFile(fileName);
    // `delete` throws for a missing file.
    if (file.exists) {
      file.delete();
    }
  },
};
