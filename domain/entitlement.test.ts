import { buildEntitlement } from '@/tests/support/builders';

import { findNextDeadline, FREE_ENTITLEMENT, getAccess, mergeEntitlement } from './entitlement';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;
const NOW = Date.parse('2026-03-25T12:00:00.000Z');
jest.useFakeTimers({ now: NOW });

const PASS = buildEntitlement('pass', { passProjectId: 'active' });
const TRADE = buildEntitlement('trade');
const ENTITLEMENTS = {
  free: buildEntitlement('free'),
  pass: PASS,
  trade: TRADE,
  lapsed: buildEntitlement('lapsed'),
  lapsedWithPass: buildEntitlement('lapsed', { hasPass: true, passProjectId: 'active' }),
};
const EXPIRING_TRADE = { ...TRADE, tradeExpiresAt: new Date(NOW + HOUR_MS).toISOString() };

const queryAccess = (entitlement, query) =>
  getAccess({ entitlement, projectId: 'active', projectCount: 0, now: NOW, ...query });

describe('getAccess', () => {
  it.each([
    ['free', 0, true],
    ['free', 1, false],
    ['pass', 1, true],
    ['pass', 2, false],
    ['trade', 5000, true],
    ['lapsed', 0, true],
    ['lapsed', 1, false],
    ['lapsedWithPass', 1, true],
    ['lapsedWithPass', 2, false],
  ])('on %s with %d projects gives canCreateProject %s', (state, projectCount, expected) => {
    expect(queryAccess(ENTITLEMENTS[state], { projectCount }).canCreateProject).toBe(expected);
  });

  it.each([
    ['free', 'active', false],
    ['pass', 'active', true],
    ['pass', 'other', false],
    ['trade', 'other', true],
    ['lapsed', 'active', false],
    ['lapsedWithPass', 'active', true],
    ['lapsedWithPass', 'other', false],
  ])('on %s for the %s project gives canViewDetails %s', (state, projectId, expected) => {
    expect(queryAccess(ENTITLEMENTS[state], { projectId }).canViewDetails).toBe(expected);
  });

  it.each([
    ['free', 'locked'],
    ['pass', 'locked'],
    ['trade', 'editable'],
    ['lapsed', 'readOnly'],
    ['lapsedWithPass', 'readOnly'],
  ])('on %s makes the trade tools %s', (state, expected) => {
    expect(queryAccess(ENTITLEMENTS[state]).tradeTools).toBe(expected);
  });

  it.each(Object.keys(ENTITLEMENTS))('needs no confirmation of a verified %s', (state) => {
    expect(queryAccess(ENTITLEMENTS[state]).needsConfirmation).toBe(false);
  });

  it('has no negative remaining count after a lapse', () => {
    expect(queryAccess(ENTITLEMENTS.lapsed, { projectCount: 9 }).remainingProjectCount).toBe(0);
  });

  it('offers an unassigned pass', () => {
    expect(queryAccess(buildEntitlement('pass'))).toMatchObject({
      canViewDetails: false,
      canAssignPass: true,
    });
  });

  it('does not match an unassigned pass with a query for no project', () => {
    expect(queryAccess(buildEntitlement('pass'), { projectId: null }).canViewDetails).toBe(false);
  });

  it('grants a subscription that reports no expiry', () => {
    expect(queryAccess({ ...TRADE, tradeExpiresAt: null }).tier).toBe('trade');
  });
});

describe('the cache', () => {
  it('is trusted until 7 × 24 hours have passed', () => {
    expect(queryAccess(PASS, { now: NOW + WEEK_MS - 1 }).canViewDetails).toBe(true);
  });

  it('gives free views and asks for confirmation after that', () => {
    expect(queryAccess(PASS, { now: NOW + WEEK_MS })).toMatchObject({
      tier: 'free',
      canViewDetails: false,
      canAssignPass: false,
      needsConfirmation: true,
    });
  });

  it('leaves trade data readable after it expires', () => {
    expect(queryAccess(TRADE, { now: NOW + WEEK_MS }).tradeTools).toBe('readOnly');
  });

  it('gives the lapsed state and asks for confirmation when the expiry passes offline', () => {
    expect(queryAccess(EXPIRING_TRADE, { now: NOW + HOUR_MS })).toMatchObject({
      tier: 'free',
      tradeTools: 'readOnly',
      needsConfirmation: true,
    });
  });

  it('is trusted when verified a day in the future', () => {
    expect(queryAccess(PASS, { now: NOW - 24 * HOUR_MS }).tier).toBe('pass');
  });

  it('is not trusted when verified over a day in the future', () => {
    expect(queryAccess(PASS, { now: NOW - 24 * HOUR_MS - 1 }).tier).toBe('free');
  });

  it('is not trusted when never verified', () => {
    expect(queryAccess({ ...PASS, lastVerifiedAt: null }).tier).toBe('free');
  });

  it('never asks a free user for confirmation', () => {
    expect(queryAccess(ENTITLEMENTS.free, { now: NOW + WEEK_MS }).needsConfirmation).toBe(false);
  });
});

describe('findNextDeadline', () => {
  it.each([
    ['the cache deadline for a pass', PASS, NOW + WEEK_MS],
    ['the cache deadline before a later expiry', TRADE, NOW + WEEK_MS],
    ['an earlier expiry', EXPIRING_TRADE, NOW + HOUR_MS],
    ['the cache deadline after a lapse', ENTITLEMENTS.lapsedWithPass, NOW + WEEK_MS],
    ['null for a free user', ENTITLEMENTS.free, null],
  ])('returns %s', (_, entitlement, expected) => {
    expect(findNextDeadline(entitlement, NOW)).toBe(expected);
  });

  it('returns null once the cache has expired', () => {
    expect(findNextDeadline(PASS, NOW + WEEK_MS)).toBeNull();
  });
});

describe('mergeEntitlement', () => {
  const unassignedPass = buildEntitlement('pass');

  it('prefers a local move of the pass', () => {
    const response = { ...PASS, passProjectId: 'original' };
    expect(mergeEntitlement(PASS, response, 'pending').passProjectId).toBe('active');
  });

  it('puts a new pass on the project that it was bought for', () => {
    expect(mergeEntitlement(FREE_ENTITLEMENT, unassignedPass, 'pending').passProjectId).toBe(
      'pending',
    );
  });

  it('leaves a restored pass unassigned', () => {
    expect(mergeEntitlement(FREE_ENTITLEMENT, unassignedPass, null)).toEqual(unassignedPass);
  });

  it('removes a refunded pass', () => {
    expect(mergeEntitlement(PASS, ENTITLEMENTS.free, null)).toEqual(ENTITLEMENTS.free);
  });

  it('remembers a subscription that the app store no longer reports', () => {
    expect(mergeEntitlement(TRADE, ENTITLEMENTS.free, null).hadTradeSubscription).toBe(true);
  });
});
