import { buildEntitlement, buildProject } from '@/tests/support/builders';

import { applyDevSetting, fillField, getButton, openApp, pressButtons } from './support/app';
import { expect, test } from './support/fixtures';
import {
  enterKitchen,
  getHeading,
  getProjectCard,
  getRangeBar,
  getVisibleText,
  readProjects,
} from './support/screens';

const TRADE_SEED = { projects: [buildProject()], entitlement: buildEntitlement('trade') };

test('a double click on Save estimate saves one project', async ({ page }) => {
  await openApp(page, '/', { entitlement: buildEntitlement('trade') });
  await enterKitchen(page);

  await getButton(page, 'Save estimate').dblclick();

  await expect(getRangeBar(page)).toBeVisible();
  expect(await readProjects(page)).toHaveLength(1);
});

test('a double click on Save quote saves one quote', async ({ page }) => {
  await openApp(page, '/project/project-1/quotes', TRADE_SEED);
  await pressButtons(page, 'Add quote');
  await fillField(page, 'Contractor', 'Builder A');
  await fillField(page, 'Amount', '70000');

  await getButton(page, 'Save quote').dblclick();

  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
  await expect(page.getByTestId('quote-row')).toHaveCount(1);
});

test('a double click on a tile pushes one screen', async ({ page }) => {
  await openApp(page, '/', TRADE_SEED);
  await getProjectCard(page, 'Rear extension').click();

  await getButton(page, /^Schedule/).dblclick();

  await expect(getHeading(page, 'Schedule of works')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getRangeBar(page)).toBeVisible();
});

test('a double click on a tile opens one sheet', async ({ page }) => {
  await openApp(page, '/project/project-1', {
    projects: [buildProject(), buildProject({ id: 'project-2', name: 'Side extension' })],
    entitlement: buildEntitlement('pass', { passProjectId: 'project-2' }),
  });

  await getButton(page, /^Schedule/).dblclick();

  await pressButtons(page, 'Cancel');
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
});

test('a double click on Buy continues once', async ({ page }) => {
  await openApp(page, '/project/project-1', { projects: [buildProject()] });
  await pressButtons(page, /^Schedule/);

  await getButton(page, /^Buy/).dblclick();

  await expect(getHeading(page, 'Schedule of works')).toBeVisible();
  await expect(getVisibleText(page, 'Your project pass is ready.')).toHaveCount(1);
  await pressButtons(page, 'Back');
  await expect(getRangeBar(page)).toBeVisible();
});

// Each refused order shows its own toast, which makes the order count observable.
test('a double click on Buy places one order with a slow store', async ({ page }) => {
  await openApp(page, '/upgrade');
  await applyDevSetting(page, 'refused');
  await applyDevSetting(page, '2');

  await getButton(page, /^Buy/).dblclick();

  await getButton(page, 'Try again').first().hover();
  await expect(page.getByText('The store could not complete that.')).toHaveCount(1);
});
