import type { Locator } from '@playwright/test';

import { buildEntitlement, buildProject } from '@/tests/support/builders';

import { fillField, openApp, pressButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { enterKitchen, getProjectCard, getVisibleText, readProjects } from './support/screens';

const SEED = { projects: [buildProject()], entitlement: buildEntitlement('trade') };
const LOCALES = {
  'ar-SA': { currency: 'SAR', midpoint: /٧١٬٢٥٠/, size: '١٢٫٥', amount: '٦٨٬٢٥٠٫٥' },
  'he-IL': { currency: 'ILS', midpoint: /71,250\s\u200f?£/, size: '12.5', amount: '68,250.5' },
};

/** The words and digit groups of `text`, in their visual order from left to right. */
function readVisualOrder(text: Locator): Promise<string[]> {
  return text.evaluate(({ firstChild: node }) =>
    [...node.textContent.matchAll(/[\p{L}\p{N}]+/gu)]
      .map(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return { word, left: range.getBoundingClientRect().left };
      })
      .sort((first, second) => first.left - second.left)
      .map(({ word }) => word),
  );
}

for (const [locale, { currency, midpoint, size, amount }] of Object.entries(LOCALES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('formats amounts for the locale', async ({ page }) => {
      await openApp(page, '/', SEED);
      await expect(getProjectCard(page, 'Rear extension')).toContainText(midpoint);
    });

    test('shows the low end of a range left of the high end', async ({ page }) => {
      await openApp(page, '/', SEED);
      const words = await readVisualOrder(getVisibleText(page, / – /));
      expect(words.join(' ')).toMatch(/(60 563|٦٠ ٥٦٣).*(85 500|٨٥ ٥٠٠)/);
    });

    test('keeps the word order of a sentence that starts with an amount', async ({ page }) => {
      await openApp(page, '/project/project-1/markup', SEED);
      const words = await readVisualOrder(getVisibleText(page, /midpoint \+/));
      expect(words.join(' ')).toMatch(/midpoint.*contingency$/);
    });

    test('prices a size typed in local digits, in the local currency', async ({ page }) => {
      await openApp(page);
      await enterKitchen(page, size);
      await pressButtons(page, 'Save estimate');
      await expect
        .poll(() => readProjects(page))
        .toMatchObject([{ size: 12.5, snapshot: { currency } }]);
    });

    test('saves a quote amount typed in local digits', async ({ page }) => {
      await openApp(page, '/project/project-1/quotes', SEED);
      await pressButtons(page, 'Add quote');
      await fillField(page, 'Contractor', 'Builder A');
      await fillField(page, 'Amount', amount);
      await pressButtons(page, 'Save quote');
      await expect
        .poll(() => readProjects(page))
        .toMatchObject([{ quotes: [{ amount: 68_250.5 }] }]);
    });
  });
}
