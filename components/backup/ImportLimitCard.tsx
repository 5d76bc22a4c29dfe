import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePurchase } from '@/components/upgrade/usePurchase';

/** The ways forward when a backup holds more new projects than the plan has room for. */
export function ImportLimitCard({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { startPurchase, busyAction, notice } = usePurchase();
  return (
    <Card>
      <IconLine icon="lock-closed" iconTone="amber" variant="label">
        {t('backup.limit.title', { count: remainingCount })}
      </IconLine>
      <Text tone="secondary">
        {t(remainingCount > 0 ? 'backup.limit.choose' : 'backup.limit.full')}
      </Text>
      {notice && <Notice isAlert {...notice} />}
      <Button
        variant="outline"
        label={t('backup.limit.upgrade')}
        onPress={() =>
          router.navigate({ pathname: '/upgrade', params: { reason: 'moreProjects' } })
        }
      />
      <TextButton
        icon="refresh"
        label={t('upgrade.restore')}
        isBusy={busyAction === 'restore'}
        onPress={() => startPurchase('restore')}
      />
    </Card>
  );
}
