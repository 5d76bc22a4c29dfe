import type { Page } from '@playwright/test';

import { buildEntitlement, buildProject } from '@/tests/support/builders';

import { fillField, getButton, openApp, pressButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getField, getProjectCard, getSheet, readProjects } from './support/screens';

const SEED = { projects: [buildProject()], entitlement: buildEntitlement('trade') };
const DISCARD_TITLE = 'Discard what you entered?';
const BACKDROP_POINT = { x: 195, y: 4 };

async function openQuoteSheet(page: Page) {
  await openApp(page, '/project/project-1/quotes', SEED);
  await pressButtons(page, 'Add quote');
}

async function openRenameSheet(page: Page) {
  await openApp(page, '/', SEED);
  await pressButtons(page, /^Actions for/, 'Rename');
  await getField(page, 'Project name').click();
  await expect(page.locator('[role="dialog"]')).toHaveCount(1);
}

/** Sends the keys to the page, so a field that loses the focus also loses the remaining keys. */
async function typeInField(page: Page, name: string, text: string) {
  await getField(page, name).click();
  await page.keyboard.type(text);
}

/** Presses Tab `pressCount` times and returns the label of the sheet around each focused element. */
async function collectFocusedSheets(page: Page, pressCount: number) {
  const sheetTitles = new Set<string>();
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await page.keyboard.press('Tab');
    // After the last element, the focus passes through the browser's own controls.
    const title = await page.evaluate(() => {
      const element = document.activeElement;
      if (element.matches('body, [data-testid="dev-panel-tab"]')) return null;
      return element.closest('[role="dialog"]')?.ariaLabel ?? element.outerHTML.slice(0, 200);
    });
    if (title !== null) sheetTitles.add(title);
  }
  return [...sheetTitles];
}

test.describe('typing key by key', () => {
  test('fills in a quote', async ({ page }) => {
    await openQuoteSheet(page);

    await typeInField(page, 'Contractor', 'Builder & Co');
    await typeInField(page, 'Amount', '68,250.50');
    await page.getByLabel('Date received').pressSequentially('03032026');
    await typeInField(page, 'Notes', 'Skip hire is extra.\nSix weeks.');
    await pressButtons(page, 'Save quote');

    await expect(page.getByTestId('quote-row')).toContainText('£68,250.50');
    expect((await readProjects(page))[0].quotes).toMatchObject([
      {
        contractorLabel: 'Builder & Co',
        receivedOn: '2026-03-03',
        scopeNotes: 'Skip hire is extra.\nSix weeks.',
      },
    ]);
  });

  test('keeps the caret in the middle of a name', async ({ page }) => {
    await openRenameSheet(page);
    await fillField(page, 'Project name', 'Rear room');
    for (const key of Array(4).fill('ArrowLeft')) await page.keyboard.press(key);

    await page.keyboard.type('garden ');
    await pressButtons(page, 'Save');

    await expect(getProjectCard(page, 'Rear garden room')).toBeVisible();
  });

  test('puts client details in the report', async ({ page }) => {
    await openApp(page, '/project/project-1/report', SEED);
    await pressButtons(page, 'Client details');

    await typeInField(page, 'Client name', 'Example Lettings');
    await pressButtons(page, 'Save');

    await expect(page.frameLocator('iframe').getByText('Example Lettings')).toBeVisible();
  });
});

test.describe('closing', () => {
  test.use({ hasTouch: true });

  test('a tap on the backdrop closes an unchanged sheet', async ({ page }) => {
    await openRenameSheet(page);
    await page.touchscreen.tap(BACKDROP_POINT.x, BACKDROP_POINT.y);
    await expect(page.locator('[role="dialog"]')).toHaveCount(0);
  });

  test('a tap on the backdrop of a changed sheet asks first', async ({ page }) => {
    await openRenameSheet(page);
    await fillField(page, 'Project name', 'Garden room');

    await page.touchscreen.tap(BACKDROP_POINT.x, BACKDROP_POINT.y);

    await pressButtons(page, 'Keep editing');
    await expect(getField(page, 'Project name')).toHaveValue('Garden room');
  });

  test('Keep editing keeps the typed text', async ({ page }) => {
    await openQuoteSheet(page);
    await typeInField(page, 'Contractor', 'Builder A');

    await pressButtons(page, 'Close', 'Keep editing');

    await expect(getField(page, 'Contractor')).toHaveValue('Builder A');
  });

  test('Discard closes both sheets and saves nothing', async ({ page }) => {
    await openRenameSheet(page);
    await fillField(page, 'Project name', 'Garden room');

    await pressButtons(page, 'Close', 'Discard');

    await expect(page.locator('[role="dialog"]')).toHaveCount(0);
    await expect(getProjectCard(page, 'Rear extension')).toBeVisible();
  });
});

test.describe('focus', () => {
  test('stays inside an open sheet', async ({ page }) => {
    await openRenameSheet(page);
    expect(await collectFocusedSheets(page, 12)).toEqual(['Rename estimate']);
  });

  test('stays inside the upper of two sheets', async ({ page }) => {
    await openRenameSheet(page);
    await fillField(page, 'Project name', 'Garden room');
    await pressButtons(page, 'Close');
    await expect(getSheet(page, DISCARD_TITLE)).toBeVisible();

    expect(await collectFocusedSheets(page, 12)).toEqual([DISCARD_TITLE]);
  });

  test('can return to the screen once the sheet has closed', async ({ page }) => {
    await openRenameSheet(page);
    await pressButtons(page, 'Close');

    await getButton(page, /^Actions for/).focus();

    await expect(getButton(page, /^Actions for/)).toBeFocused();
  });
});
