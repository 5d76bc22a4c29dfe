import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createFakeBilling } from '@/dev/fakeBilling';
import type { Entitlement } from '@/domain/types';
import { BillingError } from '@/services/billing';
import { buildEntitlement, buildProject } from '@/tests/support/builders';
import { createFakeServices } from '@/tests/support/fakeServices';
import { renderApp, renderAppWithServices } from '@/tests/support/renderApp';
import { getButton, getHeading, listTexts, queryButton } from '@/tests/support/screenQueries';
import { advanceTime, pressButton, pressNewEstimate } from '@/tests/support/userActions';

const CONNECTION_MESSAGE = 'Purchases need a connection.';
const SCHEDULE_URL = '/project/project-1/schedule';

/** A free user presses a locked tile on the result. */
async function openUpgradeFromTile(tileName = /^Schedule,.*Locked$/) {
  const app = await renderApp({ projects: [buildProject()], url: '/project/project-1' });
  await pressButton(tileName);
  return { ...app, billing: app.services.billing };
}

describe('offers', () => {
  it('shows the store prices and the terms of both products', async () => {
    await renderApp({ url: '/upgrade' });

    expect(getButton('Buy · £9.99')).toBeEnabled();
    expect(getButton('Subscribe · £14.99 a month')).toBeEnabled();
    expect(screen.getByText(/renews every month unless you cancel/)).toBeOnTheScreen();
    expect(screen.getByText('Quote comparison is in Trade only')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Terms|Privacy)$/ })).toHaveLength(2);
  });

  it('says which feature it opened for', async () => {
    await openUpgradeFromTile(/^Quotes,.*Locked$/);

    expect(getHeading('Made for the trade')).toBeOnTheScreen();
    expect(screen.getByText(/^Put written quotes side by side/)).toBeOnTheScreen();
  });

  it('does not sell the pass to its owner', async () => {
    await renderApp({ entitlement: buildEntitlement('pass'), url: '/upgrade' });

    expect(screen.getByText('You own this')).toBeOnTheScreen();
    expect(queryButton(/^Buy/)).toBeNull();
  });

  it('loads the prices on retry', async () => {
    const services = createFakeServices();
    services.billing.setFailure('offline');
    await renderAppWithServices(services, { url: '/upgrade' });

    services.billing.setFailure(null);
    await pressButton('Try again');

    expect(getButton('Buy · £9.99')).toBeOnTheScreen();
  });
});

describe('after a purchase', () => {
  it('continues to the feature, with the result and Home beneath it', async () => {
    const app = await openUpgradeFromTile();

    await pressButton(/^Buy/);
    expect(screen.getByText('Total (midpoint)')).toBeOnTheScreen();

    await pressButton('Back');
    expect(app.getPathname()).toBe('/project/project-1');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('returns to the locked screen that opened Upgrade, without repeating it', async () => {
    const app = await openUpgradeFromTile(/^Preview the material guide/);
    await pressButton('See plans');

    await pressButton(/^Buy/);
    expect(listTexts(/^Unit: /).length).toBeGreaterThan(3);

    await pressButton('Back');
    expect(app.getPathname()).toBe('/project/project-1');
  });

  it('continues to the wizard when the project limit was the reason', async () => {
    const app = await renderApp({ projects: [buildProject()] });
    await pressNewEstimate();
    expect(screen.getByText(/^The free plan keeps one estimate/)).toBeOnTheScreen();

    await pressButton(/^Subscribe/);
    expect(app.getPathname()).toBe('/wizard/country');

    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('stays when the pass does not include the feature', async () => {
    const app = await openUpgradeFromTile(/^Markup,.*Locked$/);

    await pressButton(/^Buy/);

    expect(screen.getByText('You own this')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/upgrade');
  });
});

describe('a slow store', () => {
  it('keeps the button busy, so a double tap buys once', async () => {
    const { billing } = await openUpgradeFromTile();
    billing.setDelay(5000);

    await pressButton(/^Buy/);
    await pressButton(/^Buy/);

    expect(getButton(/^Buy/)).toBeBusy();
    expect(getButton(/^Subscribe/)).toBeDisabled();
    expect(billing.getState().purchaseCount).toBe(1);
  });

  it('shows the connection message and frees the button after 15 s', async () => {
    const { billing } = await openUpgradeFromTile();
    billing.setDelay(60_000);
    await pressButton(/^Buy/);

    await advanceTime(14_999);
    expect(screen.queryByText(CONNECTION_MESSAGE)).toBeNull();
    await advanceTime(1);

    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
    expect(getButton(/^Buy/)).toBeEnabled();
  });

  it('grants a purchase that succeeds after 20 s', async () => {
    const app = await openUpgradeFromTile();
    app.billing.setDelay(20_000);
    await pressButton(/^Buy/);

    await advanceTime(20_000);

    expect(app.getPathname()).toBe(SCHEDULE_URL);
    expect(screen.getByText('Total (midpoint)')).toBeOnTheScreen();
  });
});

describe('a purchase that does not complete', () => {
  it('shows the connection message when offline', async () => {
    const { billing } = await openUpgradeFromTile();
    billing.setFailure('offline');

    await pressButton(/^Subscribe/);

    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
  });

  it('changes nothing and says nothing when cancelled', async () => {
    const { billing } = await openUpgradeFromTile();
    billing.setFailure('cancelled');
    const initialTexts = listTexts(/./);

    await pressButton(/^Buy/);

    expect(listTexts(/./)).toEqual(initialTexts);
    expect(getButton(/^Buy/)).toBeEnabled();
  });

  it('offers a retry when refused', async () => {
    const app = await openUpgradeFromTile();
    app.billing.setFailure('refused');
    await pressButton(/^Buy/);
    expect(screen.getByText('The store could not complete that.')).toBeOnTheScreen();

    app.billing.setFailure(null);
    await pressButton('Try again');

    expect(app.getPathname()).toBe(SCHEDULE_URL);
  });

  it('waits while pending and continues once approved', async () => {
    const app = await openUpgradeFromTile();
    app.billing.setFailure('pending');
    await pressButton(/^Buy/);
    expect(screen.getByText(/^Your payment is waiting for approval/)).toBeOnTheScreen();

    await act(() => app.billing.completePendingPurchase());

    expect(app.getPathname()).toBe(SCHEDULE_URL);
  });
});

describe('earlier purchases', () => {
  /** The store account has the product, and this phone has not heard of it. */
  async function renderNewPhone(entitlement: Entitlement) {
    const services = { ...createFakeServices(), billing: createFakeBilling({ entitlement }) };
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockRejectedValueOnce(new BillingError('offline'));
    await renderAppWithServices(services);
    await pressButton('Your plan: Free');
  }

  it('says when there is nothing to restore', async () => {
    await renderApp({ url: '/upgrade' });

    await pressButton('Restore purchases');

    expect(screen.getByText(/no active Quoin purchases to restore/)).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    await renderNewPhone(buildEntitlement('trade'));

    await pressButton('Restore purchases');

    expect(screen.getByText('Your purchases are restored.')).toBeOnTheScreen();
    expect(getButton('Your plan: Trade')).toBeOnTheScreen();
  });

  it('unlocks a pass that is already owned and says so', async () => {
    await renderNewPhone(buildEntitlement('pass'));

    await pressButton(/^Buy/);

    expect(getButton('Your plan: Pass')).toBeOnTheScreen();
    expect(screen.getByText(/^You already own this/)).toBeOnTheScreen();
  });

  it('asks to confirm an unconfirmed purchase instead of selling it again', async () => {
    const lastVerifiedAt = dayjs().subtract(8, 'day').toISOString();
    const services = createFakeServices({
      entitlement: buildEntitlement('trade', { lastVerifiedAt }),
    });
    services.billing.setFailure('offline');
    await renderAppWithServices(services, { url: '/upgrade' });
    expect(screen.getByText('Connect to confirm your purchase')).toBeOnTheScreen();
    expect(queryButton(/^(Buy|Subscribe)/)).toBeNull();

    services.billing.setFailure(null);
    await pressButton('Confirm now');

    expect(getButton('Your plan: Trade')).toBeOnTheScreen();
  });
});
