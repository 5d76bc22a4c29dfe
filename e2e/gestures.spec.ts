import type { Page } from '@playwright/test';

import {
  buildEntitlement,
  buildProjects,
  buildProjectWithMidpoint,
} from '@/tests/support/builders';

import { chooseOption, openApp, pickFile, pressButtons, WIDE_LOGO_PATH } from './support/app';
import { expect, test } from './support/fixtures';
import { dragElement, POINTER_TYPES } from './support/gestures';
import {
  getField,
  getLogoImage,
  getProjectCard,
  getSheet,
  getVisibleText,
  readProjects,
} from './support/screens';

const entitlement = buildEntitlement('trade');
const LOGO_SIZE = { width: 1000, height: 220 };

async function openCropSheet(page: Page) {
  await openApp(page, '/business', { entitlement });
  await pickFile(page, 'Choose logo', WIDE_LOGO_PATH);
  await page.getByTestId('crop-area').hover();
}

async function saveLogo(page: Page) {
  await pressButtons(page, 'Use this logo');
  return getLogoImage(page).evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}

for (const pointerType of POINTER_TYPES) {
  test.describe(pointerType, () => {
    test.use({ hasTouch: pointerType === 'touch' });

    test('a swipe deletes that project after a confirmation', async ({ page }) => {
      await openApp(page, '/', { projects: buildProjects(2), entitlement });

      await dragElement(getProjectCard(page, 'Project 2'), { x: -160, y: 0 }, pointerType);
      await pressButtons(page, 'Delete estimate');

      await expect.poll(() => readProjects(page)).toMatchObject([{ name: 'Project 1' }]);
    });

    test('a swipe does not also open the project', async ({ page }) => {
      await openApp(page, '/', { projects: buildProjects(1) });

      await dragElement(getProjectCard(page, 'Project 1'), { x: -160, y: 0 }, pointerType);

      await expect(getSheet(page, 'Delete this estimate?')).toBeVisible();
      await pressButtons(page, 'Cancel');
      await expect(page).toHaveURL('/');
    });

    test('dragging the slider updates the field and the total, and saves', async ({ page }) => {
      const project = buildProjectWithMidpoint(10_000, { markupPct: 50 });
      await openApp(page, '/project/project-1/markup', { projects: [project], entitlement });

      await dragElement(page.getByRole('slider'), { x: -90, y: 0 }, pointerType);

      await expect.poll(async () => (await readProjects(page))[0].markupPct).toBeLessThan(30);
      const [{ markupPct }] = await readProjects(page);
      expect(markupPct).toBeGreaterThan(10);
      expect(markupPct % 0.5).toBe(0);
      await expect(getField(page, 'Markup')).toHaveValue(String(markupPct));
      const clientTotal = Math.round(115 * (100 + markupPct)).toLocaleString('en-GB');
      await expect(getVisibleText(page, `£${clientTotal}`).first()).toBeVisible();
    });

    test('dragging a corner crops the logo to that shape, 512 px long', async ({ page }) => {
      await openCropSheet(page);
      const area = page.getByTestId('crop-area');
      const { width } = await area.boundingBox();

      await dragElement(page.getByTestId('crop-bottomRight'), { x: -width / 2, y: 0 }, pointerType);

      await expect.poll(async () => (await area.boundingBox()).width).toBeLessThan(width * 0.6);
      const cropBox = await area.boundingBox();
      const logoSize = await saveLogo(page);
      expect(logoSize.width).toBe(512);
      expect(logoSize.width / logoSize.height).toBeCloseTo(cropBox.width / cropBox.height, 1);
    });
  });
}

test.describe('touch', () => {
  test.use({ hasTouch: true });

  test('a vertical drag scrolls the list and deletes nothing', async ({ page }) => {
    await openApp(page, '/', { projects: buildProjects(8), entitlement });
    const firstCard = getProjectCard(page, 'Project \\d').first();
    await expect(firstCard).toBeInViewport();

    await dragElement(getProjectCard(page, 'Project \\d').nth(2), { x: -10, y: -450 });

    await expect(firstCard).not.toBeInViewport();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('dragging the crop area moves it as far as the edge', async ({ page }) => {
    await openCropSheet(page);
    const area = page.getByTestId('crop-area');
    const imageBox = await area.boundingBox();
    await chooseOption(page, 'Square');

    await dragElement(area, { x: -180, y: 0 });

    await expect.poll(async () => (await area.boundingBox()).x).toBeCloseTo(imageBox.x, 0);
    expect(await saveLogo(page)).toEqual({ width: 512, height: 512 });
  });
});

test('an uncropped logo keeps its shape, 512 px long', async ({ page }) => {
  await openCropSheet(page);
  expect(await saveLogo(page)).toEqual({
    width: 512,
    height: Math.round((512 * LOGO_SIZE.height) / LOGO_SIZE.width),
  });
});
