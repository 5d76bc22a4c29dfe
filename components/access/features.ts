import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Access } from '@/domain/entitlement';

interface FeatureDefinition {
  requirement: 'details' | 'tradeTools' | 'projectSlot';
  icon: IconName;
  tone: Tone;
}

/** What a plan can lock. */
export const FEATURES = {
  schedule: { requirement: 'details', icon: 'list', tone: 'brand' },
  contingency: { requirement: 'details', icon: 'umbrella', tone: 'amber' },
  materials: { requirement: 'details', icon: 'cube', tone: 'orange' },
  report: { requirement: 'details', icon: 'document-text', tone: 'teal' },
  markup: { requirement: 'tradeTools', icon: 'trending-up', tone: 'green' },
  quotes: { requirement: 'tradeTools', icon: 'git-compare', tone: 'purple' },
  business: { requirement: 'tradeTools', icon: 'briefcase', tone: 'purple' },
  duplicateProject: { requirement: 'projectSlot', icon: 'copy', tone: 'teal' },
  newProject: { requirement: 'projectSlot', icon: 'add-circle', tone: 'brand' },
} as const satisfies Record<string, FeatureDefinition>;

export type Feature = keyof typeof FEATURES;
export type ScreenFeature = Exclude<Feature, 'newProject' | 'duplicateProject'>;
export type ProjectFeature = Exclude<ScreenFeature, 'business'>;

export function isFeature(value: unknown): value is Feature {
  return Object.keys(FEATURES).some((feature) => feature === value);
}

export function canUseFeature(feature: Feature, access: Access): boolean {
  return {
    details: access.canViewDetails,
    tradeTools: access.tradeTools === 'editable',
    projectSlot: access.canCreateProject,
  }[FEATURES[feature].requirement];
}

/** A lapsed subscriber can open the trade tools to read what they saved. */
export function canOpenFeature(feature: Feature, access: Access): boolean {
  const isReadable =
    FEATURES[feature].requirement === 'tradeTools' && access.tradeTools === 'readOnly';
  return isReadable || canUseFeature(feature, access);
}

export function canUnlockWithOwnedPass(feature: Feature, access: Access): boolean {
  return FEATURES[feature].requirement === 'details' && access.canAssignPass;
}

export function getFeatureHref(feature: Feature, projectId: string | null): Href {
  if (feature === 'newProject') return '/wizard/country';
  if (feature === 'duplicateProject') return { pathname: '/', params: { duplicateId: projectId } };
  if (feature === 'business') return '/business';
  return { pathname: `/project/[id]/${feature}`, params: { id: projectId ?? '' } };
}

export function getUpgradeHref(feature: Feature, projectId: string | null): Href {
  return { pathname: '/upgrade', params: projectId ? { feature, projectId } : { feature } };
}
