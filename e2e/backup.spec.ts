import type { Page } from '@playwright/test';

import { createSampleProjects } from '@/dev/sampleProjects';
import { buildEntitlement, buildProfile } from '@/tests/support/builders';

import { applyDevSetting, openApp, pickFile, pressButtons } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getHeading,
  getLogoImage,
  getVisibleText,
  readProjects,
  readRecords,
} from './support/screens';

async function readUserData(page: Page) {
  await page.goto('/business');
  const logoUri = await getLogoImage(page).getAttribute('src');
  // An import writes the logo under a new file name.
  const [{ logoFileName: _logoFileName, ...profile }] = await readRecords(page, 'quoin/business/');
  return { projects: await readProjects(page), profile, logoUri };
}

test('a downloaded backup restores identical projects, quotes and logo', async ({ page }) => {
  const projects = createSampleProjects();
  await openApp(page, '/', {
    projects,
    profile: buildProfile({ logoFileName: 'logo.png' }),
    entitlement: buildEntitlement('trade'),
  });
  const expectedData = await readUserData(page);
  expect(expectedData.projects).toEqual(expect.arrayContaining(projects));

  await page.goto('/backup');
  const downloadEvent = page.waitForEvent('download');
  await pressButtons(page, 'Export backup');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^Quoin backup \d{4}-\d\d-\d\d\.json$/);

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await expect(getHeading(page, 'No estimates yet')).toBeVisible();

  await page.goto('/backup');
  await applyDevSetting(page, 'trade');
  await pickFile(page, 'Choose backup file', await download.path());
  await pressButtons(page, 'Import');
  await expect(getVisibleText(page, 'Backup imported.')).toBeVisible();

  expect(await readUserData(page)).toEqual(expectedData);
});
