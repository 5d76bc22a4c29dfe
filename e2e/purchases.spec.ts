import { buildEntitlement, buildProject } from '@/tests/support/builders';

import { applyDevSetting, chooseOption, getButton, openApp, pressButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getProjectCard, getSheet, getVisibleText } from './support/screens';

const FREE_SEED = { projects: [buildProject()] };

test('buying the pass continues to the schedule, which survives a reload', async ({ page }) => {
  await openApp(page, '/project/project-1', FREE_SEED);
  await pressButtons(page, /^Schedule.*Locked$/, /^Buy/);
  await expect(page).toHaveURL('/project/project-1/schedule');

  await page.reload();

  await expect(page.getByTestId('schedule-item').first()).toBeVisible();
});

test('moving the pass unlocks one project and locks the other', async ({ page }) => {
  await openApp(page, '/project/project-2', {
    projects: [buildProject(), buildProject({ id: 'project-2', name: 'Side extension' })],
    entitlement: buildEntitlement('pass', { passProjectId: 'project-1' }),
  });
  await pressButtons(page, /^Schedule/);

  await getSheet(page, 'Move your pass?').getByRole('button', { name: 'Use your pass' }).click();

  await expect(page.getByTestId('schedule-item').first()).toBeVisible();
  await page.goto('/');
  await expect(getProjectCard(page, 'Side extension')).toHaveAccessibleName(/Active project/);
  await getProjectCard(page, 'Rear extension').click();
  await expect(getButton(page, /^Schedule/)).toHaveAccessibleName(/Locked$/);
});

test.describe('dev panel', () => {
  test('sets a tier that survives a reload', async ({ page }) => {
    await openApp(page);
    await pressButtons(page, 'Open the dev panel');
    await chooseOption(page, 'trade');
    await pressButtons(page, 'Close panel');

    await page.reload();

    await expect(page.getByLabel('Your plan: Trade')).toBeVisible();
  });

  test('loads the sample projects', async ({ page }) => {
    await openApp(page);
    await applyDevSetting(page, 'Load sample projects');
    await expect(getButton(page, /^Actions for/)).toHaveCount(5);
  });

  test('lapses the subscription', async ({ page }) => {
    await openApp(page, '/project/project-1/markup', {
      ...FREE_SEED,
      entitlement: buildEntitlement('trade'),
    });
    await applyDevSetting(page, 'Lapse the subscription');
    await expect(getVisibleText(page, 'Your Trade subscription has ended')).toBeVisible();
  });

  test('takes the store offline', async ({ page }) => {
    await openApp(page, '/upgrade');
    await applyDevSetting(page, 'offline');
    await pressButtons(page, 'Restore purchases');
    await expect(getVisibleText(page, 'Purchases need a connection.')).toBeVisible();
  });

  test('approves a pending purchase', async ({ page }) => {
    await openApp(page, '/project/project-1', FREE_SEED);
    await applyDevSetting(page, 'pending');
    await pressButtons(page, /^Schedule/, /^Buy/);
    await expect(getVisibleText(page, /waiting for approval/)).toBeVisible();

    await applyDevSetting(page, 'Approve pending purchase');

    await expect(page.getByTestId('schedule-item').first()).toBeVisible();
  });
});
