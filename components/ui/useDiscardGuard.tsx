import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOpenSheet } from '@/hooks/useSheet';

import { DiscardSheet } from './ConfirmationSheet';

/**
 * Asks before the screen is left with unsaved changes, by button, gesture or Android's back.
 * Returns a function that turns the guard off and then runs `navigate`.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const openSheet = useOpenSheet();
  const [exit, setExit] = useState<{ navigate: () => void }>();
  const leaveScreen = (navigate: () => void) => setExit({ navigate });

  usePreventRemove(isDirty && !exit, ({ repeat }) =>
    openSheet(<DiscardSheet onConfirm={() => leaveScreen(repeat)} />),
  );
  useEffect(() => exit?.navigate(), [exit]);

  return leaveScreen;
}
