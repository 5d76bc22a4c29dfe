import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from './useApp';

export interface LogoState {
  status: 'loading' | 'ready' | 'unreadable';
  base64: string | null;
}

export function useLogo(): LogoState {
  const { logoFiles } = useServices();
  const fileName = useStore(useStores().businessStore, (state) => state.profile.logoFileName);
  const [file, setFile] = useState<{ fileName: string; base64: string | null }>();

  useEffect(() => {
    if (fileName === null) return;
    let isCurrent = true;
    void logoFiles
      .read(fileName)
      .catch(() => null)
      .then((base64) => isCurrent && setFile({ fileName, base64 }));
    return () => {
      isCurrent = false;
    };
  }, [fileName, logoFiles]);

  if (fileName === null) return { status: 'ready', base64: null };
  if (file?.fileName !== fileName) return { status: 'loading', base64: null };
  return { status: file.base64 === null ? 'unreadable' : 'ready', base64: file.base64 };
}
