import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSheet, useOpenSheet } from '@/hooks/useSheet';
import { playSuccessHaptic } from '@/services/haptics';

import { Button } from './Button';
import { DiscardSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';
import { useSubmitAction } from './useAction';

interface FormSheetProps {
  title: string;
  saveLabel?: string;
  isDirty: boolean;
  /** Returns the save, or `null` when a field is invalid. */
  onSubmit: () => Promise<unknown> | null;
  children: ReactNode;
}

/** A sheet that closes once its save succeeds, and asks before it discards changes. */
export function FormSheet({ title, saveLabel, isDirty, onSubmit, children }: FormSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();

  const { submit, isBusy } = useSubmitAction(async () => {
    const save = onSubmit();
    if (!save) return;
    await save;
    playSuccessHaptic();
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      onRequestClose={
        isDirty ? () => openSheet(<DiscardSheet onConfirm={closeSheet} />) : undefined
      }
      footer={<Button label={saveLabel ?? t('actions.save')} isBusy={isBusy} onPress={submit} />}
    >
      {children}
    </Sheet>
  );
}
