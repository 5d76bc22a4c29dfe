import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { NoticeProps } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { useFailureToast } from '@/components/ui/useAction';
import { useStores } from '@/hooks/useApp';
import { playSuccessHaptic } from '@/services/haptics';
import type { PurchaseAction, PurchaseOutcome } from '@/stores/purchaseStore';

const NOTICE_STYLES = {
  offline: { tone: 'amber', icon: 'cloud-offline' },
  pending: { tone: 'brand', icon: 'hourglass' },
  nothingToRestore: { tone: 'neutral', icon: 'information-circle' },
} as const;

/** Starts purchases and restores, and turns each outcome into what the user is told. */
export function usePurchase(projectId: string | null = null) {
  const { t } = useTranslation();
  const { purchaseStore, entitlementStore } = useStores();
  const busyAction = useStore(purchaseStore, (state) => state.busyAction);
  const tier = useStore(entitlementStore, (state) => state.entitlement.tier);
  const [result, setResult] = useState<{ notice: NoticeProps; tier: typeof tier }>();
  const writeFailure = useFailureToast();
  const refusal = useFailureToast(t('upgrade.outcomes.refused'));

  function showOutcome(action: PurchaseAction, outcome: PurchaseOutcome) {
    if (outcome === 'busy' || outcome === 'cancelled') return;
    if (outcome === 'success') {
      playSuccessHaptic();
      showToast(t(`upgrade.success.${action}`));
    } else if (outcome === 'alreadyOwned') {
      showToast(t('upgrade.outcomes.alreadyOwned'));
    } else if (outcome === 'refused') {
      refusal.showFailure(undefined, () => startPurchase(action));
    } else {
      setResult({
        notice: { ...NOTICE_STYLES[outcome], message: t(`upgrade.outcomes.${outcome}`) },
        tier: entitlementStore.getState().entitlement.tier,
      });
    }
  }

  function startPurchase(action: PurchaseAction): void {
    setResult(undefined);
    refusal.dismissFailure();
    const requests = {
      pass: () => purchaseStore.buyPass(projectId),
      trade: purchaseStore.subscribeTrade,
      restore: purchaseStore.restore,
    };
    requests[action]().then(
      (outcome) => showOutcome(action, outcome),
      (error: unknown) => writeFailure.showFailure(error, () => startPurchase(action)),
    );
  }

  // A purchase that completes late makes a pending or connection notice untrue.
  const notice = result?.tier === tier ? result.notice : undefined;
  return { startPurchase, busyAction, notice };
}
