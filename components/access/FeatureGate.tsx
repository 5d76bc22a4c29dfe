import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';

import { canOpenFeature, FEATURES, type ScreenFeature } from './features';
import { UnlockButton } from './UnlockButton';

interface FeatureGateProps {
  feature: ScreenFeature;
  projectId?: string | null;
  children: ReactNode;
}

/** Guards the route itself, since a deep link or an expiry does not pass through a locked tile. */
export function FeatureGate({ feature, projectId = null, children }: FeatureGateProps) {
  const { t } = useTranslation();
  if (canOpenFeature(feature, useAccess(projectId))) return children;

  const { requirement, tone } = FEATURES[feature];
  return (
    <Screen header={<Header title={t(`features.${feature}.title`)} />}>
      <EmptyState
        artwork={<IconTile name="lock-closed" tone={tone} size={72} />}
        title={t(`access.lockedTitles.${requirement}`)}
        message={t(`features.${feature}.benefit`)}
      >
        <UnlockButton feature={feature} projectId={projectId} />
      </EmptyState>
    </Screen>
  );
}
