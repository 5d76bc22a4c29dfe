import dayjs from 'dayjs';

import type { Entitlement, Tier } from './types';

const CACHE_VALIDITY_HOURS = 7 * 24;
const MAX_CLOCK_SKEW_HOURS = 24;
export const PROJECT_LIMITS: Record<Tier, number> = { free: 1, pass: 2, trade: Infinity };

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  hasPass: false,
  hadTradeSubscription: false,
  passProjectId: null,
  tradeExpiresAt: null,
  lastVerifiedAt: null,
};

export interface AccessQuery {
  entitlement: Entitlement;
  projectId: string | null;
  projectCount: number;
  /** Milliseconds since the epoch. */
  now: number;
}

export interface Access {
  /** The tier in force at `now`. */
  tier: Tier;
  /** The user may own more than `tier` grants, and only the app store can tell. */
  needsConfirmation: boolean;
  /** How many more projects can be saved; `Infinity` on the trade tier. */
  remainingProjectCount: number;
  canCreateProject: boolean;
  /** The pass is on this project, which makes it the active project. */
  isActiveProject: boolean;
  /** The schedule, contingency, full material guide and PDF of this project. */
  canViewDetails: boolean;
  canAssignPass: boolean;
  /** Markup, quotes, client details and business settings. */
  tradeTools: 'locked' | 'readOnly' | 'editable';
}

function getCacheDeadline(lastVerifiedAt: string): number {
  return dayjs(lastVerifiedAt).add(CACHE_VALIDITY_HOURS, 'hour').valueOf();
}

function isCacheTrusted({ lastVerifiedAt }: Entitlement, now: number): boolean {
  return (
    lastVerifiedAt !== null &&
    now < getCacheDeadline(lastVerifiedAt) &&
    !dayjs(lastVerifiedAt).isAfter(dayjs(now).add(MAX_CLOCK_SKEW_HOURS, 'hour'))
  );
}

function getTierInForce(entitlement: Entitlement, now: number): Tier {
  if (!isCacheTrusted(entitlement, now)) return 'free';
  const { tier, tradeExpiresAt, hasPass } = entitlement;
  if (tier === 'trade' && (tradeExpiresAt === null || dayjs(tradeExpiresAt).isAfter(now))) {
    return 'trade';
  }
  return hasPass ? 'pass' : 'free';
}

/** Decides every lock, for screens and store actions alike. */
export function getAccess({ entitlement, projectId, projectCount, now }: AccessQuery): Access {
  const tier = getTierInForce(entitlement, now);
  const hasUsablePass = entitlement.hasPass && tier !== 'free' && projectId !== null;
  const isActiveProject = hasUsablePass && entitlement.passProjectId === projectId;
  const remainingProjectCount = Math.max(0, PROJECT_LIMITS[tier] - projectCount);
  const inactiveTradeTools = entitlement.hadTradeSubscription ? 'readOnly' : 'locked';
  return {
    tier,
    needsConfirmation: tier !== entitlement.tier,
    remainingProjectCount,
    canCreateProject: remainingProjectCount > 0,
    isActiveProject,
    canViewDetails: tier === 'trade' || isActiveProject,
    canAssignPass: hasUsablePass && !isActiveProject,
    tradeTools: tier === 'trade' ? 'editable' : inactiveTradeTools,
  };
}

/** The next time at which access changes without a new response from the app store. */
export function findNextDeadline(entitlement: Entitlement, now: number): number | null {
  const { lastVerifiedAt, tradeExpiresAt } = entitlement;
  if (lastVerifiedAt === null || getTierInForce(entitlement, now) === 'free') return null;
  const tradeDeadline = tradeExpiresAt === null ? Infinity : dayjs(tradeExpiresAt).valueOf();
  return Math.min(getCacheDeadline(lastVerifiedAt), tradeDeadline > now ? tradeDeadline : Infinity);
}

/**
 * Combines the app store's response with what only this device knows: the project that holds the
 * pass, or that a purchase in progress is for, and whether there has ever been a subscription.
 */
export function mergeEntitlement(
  cached: Entitlement,
  response: Entitlement,
  pendingPassProjectId: string | null,
): Entitlement {
  const passProjectId = cached.hasPass
    ? cached.passProjectId
    : (pendingPassProjectId ?? response.passProjectId);
  return {
    ...response,
    passProjectId: response.hasPass ? passProjectId : null,
    hadTradeSubscription:
      cached.hadTradeSubscription || response.hadTradeSubscription || response.tier === 'trade',
  };
}
