import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAccess } from '@/hooks/useAccess';

import { canUnlockWithOwnedPass, type Feature } from './features';
import { useUnlockFeature } from './useOpenFeature';

interface UnlockButtonProps {
  feature: Feature;
  projectId: string | null;
}

export function UnlockButton({ feature, projectId }: UnlockButtonProps) {
  const { t } = useTranslation();
  const access = useAccess(projectId);
  const unlockFeature = useUnlockFeature(projectId);
  const upgradeLabel = t(access.needsConfirmation ? 'access.confirmPurchase' : 'access.seePlans');
  return (
    <Button
      label={canUnlockWithOwnedPass(feature, access) ? t('access.usePass') : upgradeLabel}
      onPress={() => unlockFeature(feature)}
    />
  );
}
