import type { BackupFiles } from '@/services/types';

import { chooseFile } from './chooseFile';

export const browserBackupFiles: BackupFiles = {
  async share(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pick() {
    const file = await chooseFile();
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
