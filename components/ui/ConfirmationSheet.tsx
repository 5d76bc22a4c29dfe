import { useTranslation } from 'react-i18next';

import { useCurrentSheet } from '@/hooks/useSheet';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSubmitAction } from './useAction';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet stays open, with a retry, if this rejects. */
  onConfirm: () => Promise<unknown> | void;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = props;
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { submit, isBusy } = useSubmitAction(async () => {
    await onConfirm();
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={submit}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="quiet" onPress={closeSheet} />
        </>
      }
    >
      <Text variant="body" tone="secondary">
        {message}
      </Text>
    </Sheet>
  );
}

export function DiscardSheet({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onConfirm}
    />
  );
}
