import type { LogoFiles } from '@/services/types';

// AsyncStorage uses localStorage too, so the prefix separates files from the app's records.
export const LOGO_KEY_PREFIX = 'file:';

export const browserLogoFiles: LogoFiles = {
  async write(fileName, base64) {
    localStorage.setItem(LOGO_KEY_PREFIX + fileName, base64);
  },

  async read(fileName) {
    return localStorage.getItem(LOGO_KEY_PREFIX + fileName);
  },

  async remove(fileName) {
    localStorage.removeItem(LOGO_KEY_PREFIX + fileName);
  },
};
