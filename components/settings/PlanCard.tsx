import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/components/ui/useAction';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters, useServices, useStores } from '@/hooks/useApp';
import { usePassProject } from '@/hooks/useProject';

export function PlanCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const { runAction } = useAction(t('settings.manageFailure'));
  const { tier, tradeTools } = useAccess();
  const passProject = usePassProject();
  const { tradeExpiresAt } = useStore(useStores().entitlementStore, (state) => state.entitlement);

  const details = {
    free: t('settings.plans.freeDetail'),
    pass: passProject
      ? t('settings.plans.passOn', { name: passProject.name })
      : t('settings.plans.passUnassigned'),
    trade: tradeExpiresAt
      ? t('settings.plans.tradeUntil', { date: formatDate(tradeExpiresAt) })
      : t('settings.plans.tradeDetail'),
  };

  return (
    <GroupedCard>
      <ListRow
        icon="ribbon"
        tone="amber"
        title={t(`settings.plans.${tier}`)}
        detail={details[tier]}
        onPress={() => router.navigate('/upgrade')}
      />
      {tradeTools !== 'locked' && (
        <ListRow
          icon="card"
          title={t('settings.manage')}
          detail={t('settings.manageDetail')}
          trailingIcon="open-outline"
          onPress={() => runAction(() => billing.openSubscriptionSettings())}
        />
      )}
    </GroupedCard>
  );
}
