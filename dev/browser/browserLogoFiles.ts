import type { LogoFiles } from '@/services/types';

// AsyncStorage uses localStorage too, so the prefix separates files from the app's records.
const KEY_PREFIX = 'file:';

export const browserLogoFiles: LogoFiles = {
  async write(fileName, base64) {
    localStorage.setItem(KEY_PREFIX + fileName, base64);
  },

  async read(fileName) {
    return localStorage.getItem(KEY_PREFIX + fileName);
  },

  async remove(fileName) {
    localStorage.removeItem(KEY_PREFIX + fileName);
  },
};
