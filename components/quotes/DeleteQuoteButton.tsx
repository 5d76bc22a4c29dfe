import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { Quote } from '@/domain/types';
import { useStores } from '@/hooks/useApp';
import { useCurrentSheet, useOpenSheet } from '@/hooks/useSheet';

/** Also closes the quote's own sheet. */
export function DeleteQuoteButton({ projectId, quote }: { projectId: string; quote: Quote }) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();
  return (
    <TextButton
      icon="trash-outline"
      tone="red"
      label={t('quotes.deletion.open')}
      onPress={() =>
        openSheet(
          <ConfirmationSheet
            isDestructive
            title={t('quotes.deletion.title')}
            message={t('quotes.deletion.message', { contractor: quote.contractorLabel })}
            confirmLabel={t('actions.delete')}
            onConfirm={() => projectStore.deleteQuote(projectId, quote.id).then(closeSheet)}
          />,
        )
      }
    />
  );
}
