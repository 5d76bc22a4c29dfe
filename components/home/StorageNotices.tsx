import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { useStores } from '@/hooks/useApp';

/** Reports stored records that could not be read, and a purchase that could not be cached. */
export function StorageNotices() {
  const { t } = useTranslation();
  const { projectStore, businessStore, entitlementStore } = useStores();
  const { runAction } = useAction();
  const hasUnsavedResponse = useStore(entitlementStore, (state) => state.hasUnsavedResponse);
  const reasons = [
    ...useStore(projectStore, (state) => state.unreadableReasons),
    ...useStore(businessStore, (state) => state.unreadableReasons),
    ...useStore(entitlementStore, (state) => state.unreadableReasons),
  ];

  return (
    <>
      {[...new Set(reasons)].map((reason) => (
        <Notice
          key={reason}
          tone="amber"
          icon="warning"
          message={t(`home.unreadable.${reason}`, {
            count: reasons.filter((other) => other === reason).length,
          })}
        />
      ))}
      {hasUnsavedResponse && (
        <Notice
          tone="amber"
          icon="warning"
          message={t('home.unsavedPlan')}
          action={{
            label: t('actions.retry'),
            onPress: () => runAction(entitlementStore.saveCache),
          }}
        />
      )}
    </>
  );
}
