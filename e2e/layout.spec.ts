import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { simulateFontScale } from './support/fontScale';
import { findSmallTargets, findTextDefects } from './support/layoutChecks';
import { SCENARIOS, type Scenario } from './support/scenarios';
import { getHeading, getVisibleText } from './support/screens';
import { showScenario } from './support/showScenario';

const MIN_TARGET_SIZE = 44;

/** Only text that the user typed may end in an ellipsis. */
function getUserTexts({ seed }: Scenario): string[] {
  return (seed?.projects ?? []).flatMap(({ name, clientName, quotes }) => [
    name,
    clientName,
    ...quotes.map((quote) => quote.scopeNotes),
  ]);
}

async function findLayoutDefects(page: Page, scenario: Scenario) {
  return [
    ...(await page.evaluate(findTextDefects, getUserTexts(scenario))),
    ...(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)),
  ];
}

function testLayouts(scenarios: [string, Scenario][]) {
  for (const [name, scenario] of scenarios) {
    test(name, async ({ page }) => {
      await showScenario(page, scenario);
      await page.evaluate(() => document.fonts.ready);
      await expect.poll(() => findLayoutDefects(page, scenario), { timeout: 2000 }).toEqual([]);
    });
  }
}

test.describe.configure({ mode: 'parallel' });

test.describe('320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  testLayouts(Object.entries(SCENARIOS));
});

test.describe('text at 200%', () => {
  test.beforeEach(({ page }) => simulateFontScale(page, 2));

  test('the simulation doubles body text and honours the caps', async ({ page }) => {
    await openApp(page);
    await expect(getVisibleText(page, /^Answer five/)).toHaveCSS('font-size', '30px');
    await expect(getHeading(page, 'Quoin')).toHaveCSS('font-size', '22.1px');
  });

  testLayouts(Object.entries(SCENARIOS));
});

// The app opts out of mirroring, so a right-to-left locale changes only the formatted values.
// These are the screens that show a project's values as they open.
const PROJECT_SCENARIOS = Object.entries(SCENARIOS).filter(
  ([, { seed, act }]) => seed?.projects && !act,
);

for (const locale of ['ar-SA', 'he-IL']) {
  test.describe(locale, () => {
    test.use({ locale });
    testLayouts(PROJECT_SCENARIOS);
  });
}
