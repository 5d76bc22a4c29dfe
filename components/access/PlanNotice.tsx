import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccess } from '@/hooks/useAccess';

/** Explains a lapsed subscription or an unconfirmed purchase. Otherwise it renders nothing. */
export function PlanNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const { needsConfirmation, tradeTools } = useAccess();
  if (!needsConfirmation && tradeTools !== 'readOnly') return null;

  const state = needsConfirmation ? 'unconfirmed' : 'lapsed';
  return (
    <Notice
      tone="amber"
      icon={needsConfirmation ? 'cloud-offline' : 'time'}
      title={t(`access.${state}.title`)}
      message={t(`access.${state}.message`)}
      action={{
        label: t(`access.${state}.action`),
        onPress: () => router.navigate('/upgrade'),
      }}
    />
  );
}
