import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from './types';

export const backupFiles: BackupFiles = {
  async share(fileName, text) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Mail and cloud providers mislabel JSON, so a type filter would disable valid backups.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
