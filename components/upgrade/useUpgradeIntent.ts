import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { canUseFeature, FEATURES, getFeatureHref, isFeature } from '@/components/access/features';
import { TIERS } from '@/domain/types';
import { useAccess } from '@/hooks/useAccess';
import { useGoBack } from '@/hooks/useGoBack';
import { useProject } from '@/hooks/useProject';

/**
 * Reads why Upgrade opened, and continues to where the user was going once the plan allows it.
 * That follows from access and not from a button, so a purchase that completes late continues too.
 */
export function useUpgradeIntent() {
  const router = useRouter();
  const goBack = useGoBack();
  const params = useLocalSearchParams<{ feature?: string; projectId?: string; reason?: string }>();
  const project = useProject(params.projectId);
  const projectId = project?.id ?? null;
  const access = useAccess(projectId);
  const [initialTier] = useState(access.tier);
  const feature = isFeature(params.feature) ? params.feature : undefined;
  const requirement =
    params.reason === 'moreProjects' ? 'projectSlot' : feature && FEATURES[feature].requirement;

  const hasHigherTier = TIERS.indexOf(access.tier) > TIERS.indexOf(initialTier);
  const isSatisfied = feature ? canUseFeature(feature, access) : hasHigherTier;
  const shouldContinue = useIsFocused() && isSatisfied;
  const continueToDestination = useEffectEvent(() =>
    feature ? router.dismissTo(getFeatureHref(feature, projectId)) : goBack(),
  );
  useEffect(() => {
    if (shouldContinue) continueToDestination();
  }, [shouldContinue]);

  return { feature, requirement, project, access };
}
