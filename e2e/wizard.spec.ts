import type { Page } from '@playwright/test';

import { buildProject } from '@/tests/support/builders';

import {
  continueToSize,
  continueToStep,
  fillField,
  getButton,
  openApp,
  pressButtons,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  enterKitchen,
  getField,
  getHeading,
  getProjectCard,
  getRangeBar,
  getSheet,
  getVisibleText,
  readProjects,
} from './support/screens';

test('a saved estimate survives a reload', async ({ page }) => {
  await openApp(page);
  await enterKitchen(page);
  await fillField(page, 'Project name', 'Galley kitchen');
  await pressButtons(page, 'Save estimate');
  const rangeLabel = await getRangeBar(page).getAttribute('aria-label');

  await page.reload();

  await expect(getRangeBar(page)).toHaveAccessibleName(rangeLabel);
  await pressButtons(page, 'Back');
  await expect(getProjectCard(page, 'Galley kitchen')).toBeVisible();
});

const BACK_ACTIONS = {
  'the Back button': (page: Page) => pressButtons(page, 'Back'),
  'the history': (page: Page) => page.goBack(),
};

for (const [name, goBack] of Object.entries(BACK_ACTIONS)) {
  test(`going back by ${name} keeps every answer`, async ({ page }) => {
    await openApp(page);
    await pressButtons(page, 'New estimate');
    await page.getByRole('searchbox').pressSequentially('Irel');
    await page.getByRole('radio', { name: 'Ireland' }).first().click();
    await continueToStep(page, 2);
    await page.getByRole('combobox').selectOption('city');
    await continueToStep(page, 3);
    await page.getByRole('radio', { name: 'Bathroom' }).click();
    await continueToStep(page, 4);
    await getField(page, 'Size in m²').pressSequentially('6.5');
    await continueToStep(page, 5);

    await goBack(page);
    await expect(getField(page, 'Size in m²')).toHaveValue('6.5');
    await goBack(page);
    await expect(page.getByRole('radio', { name: 'Bathroom' })).toBeChecked();
    await goBack(page);
    await expect(page.getByRole('combobox')).toHaveValue('city');
    await goBack(page);
    await expect(page.getByRole('radio', { name: 'Ireland' }).first()).toBeChecked();
  });

  test(`editing returns to the same result, and ${name} then opens Home`, async ({ page }) => {
    await openApp(page, '/', { projects: [buildProject()] });
    await getProjectCard(page, 'Rear extension').click();
    await pressButtons(page, 'Edit inputs');
    await continueToSize(page, 'Extension');
    await fillField(page, 'Size in m²', '50');
    await continueToStep(page, 5);
    await pressButtons(page, 'Save changes');

    await expect(page).toHaveURL('/project/project-1');
    await expect(getVisibleText(page, /50\sm² · Standard finish/)).toBeVisible();
    await goBack(page);
    await expect(getProjectCard(page, 'Rear extension')).toHaveAccessibleName(/50\sm²/);
  });
}

test('going back from a new estimate opens Home', async ({ page }) => {
  await openApp(page);
  await enterKitchen(page);
  await pressButtons(page, 'Save estimate');
  await expect(page).toHaveURL(/\/project\//);

  await pressButtons(page, 'Back');

  await expect(getProjectCard(page, 'Kitchen')).toBeVisible();
});

test('leaving the wizard with an answer asks first', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'New estimate');
  await page.getByRole('radio', { name: 'Albania' }).click();

  await pressButtons(page, 'Back');

  await expect(getSheet(page, 'Discard what you entered?')).toBeVisible();
  await pressButtons(page, 'Discard');
  await expect(getHeading(page, 'No estimates yet')).toBeVisible();
});

test('an estimate is created and reopened offline', async ({ page, context }) => {
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await enterKitchen(page);
  await pressButtons(page, 'Save estimate');
  await expect(getButton(page, 'Edit inputs')).toBeVisible();
  await pressButtons(page, 'Back');
  await getProjectCard(page, 'Kitchen').click();

  await expect(getRangeBar(page)).toBeVisible();
  expect(await readProjects(page)).toMatchObject([{ category: 'kitchen', size: 15 }]);
});
