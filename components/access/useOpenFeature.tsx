import { useRouter } from 'expo-router';

import { useAccess } from '@/hooks/useAccess';
import { useOpenSheet } from '@/hooks/useSheet';

import { AssignPassSheet } from './AssignPassSheet';
import {
  canOpenFeature,
  canUnlockWithOwnedPass,
  getFeatureHref,
  getUpgradeHref,
  type Feature,
} from './features';

/** Offers the user's own pass where that unlocks the feature, and Upgrade otherwise. */
export function useUnlockFeature(projectId: string | null = null) {
  const router = useRouter();
  const openSheet = useOpenSheet();
  const access = useAccess(projectId);

  return function unlockFeature(feature: Feature, onPassAssigned?: () => void) {
    if (projectId && canUnlockWithOwnedPass(feature, access)) {
      openSheet(<AssignPassSheet projectId={projectId} onAssigned={onPassAssigned} />);
    } else {
      router.navigate(getUpgradeHref(feature, projectId));
    }
  };
}

export function useOpenFeature(projectId: string | null = null) {
  const router = useRouter();
  const access = useAccess(projectId);
  const unlockFeature = useUnlockFeature(projectId);

  return function openFeature(feature: Feature) {
    const navigate = () => router.navigate(getFeatureHref(feature, projectId));
    if (canOpenFeature(feature, access)) navigate();
    else unlockFeature(feature, navigate);
  };
}
