import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { THEMES } from '@/constants/theme';

import { chooseOption } from './support/app';
import { expect, test } from './support/fixtures';
import { readReportHtml } from './support/pdf';
import { SCENARIOS } from './support/scenarios';
import { showScenario } from './support/showScenario';

function convertHexToRgb(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

async function switchTheme(page: Page, { scheme, colors }: typeof THEMES.light) {
  await page.emulateMedia({ colorScheme: scheme });
  const background = `background-color: ${convertHexToRgb(colors.background)}`;
  await page.locator(`[style*="${background}"]:visible`).first().waitFor();
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-testid="dev-panel-tab"]')
    // The rule concerns Safari. Chromium focuses a scroll area by itself, as a test below checks,
    // and a phone's screen reader scrolls it without a tab stop.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}

test.describe.configure({ mode: 'parallel' });

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ page }) => {
    await showScenario(page, scenario);
    for (const theme of Object.values(THEMES)) {
      await switchTheme(page, theme);
      expect.soft(await findViolations(page), `${theme.scheme} theme`).toEqual([]);
    }
  });
}

// axe cannot run in the preview's frame, where scripts are off.
for (const report of ['Client report', 'Your copy', 'Quote request']) {
  test(`the document of "${report}"`, async ({ page, context }) => {
    await showScenario(page, SCENARIOS['report-client']);
    await chooseOption(page, report);
    const reportPage = await context.newPage();

    await reportPage.setContent(await readReportHtml(page));

    expect(await findViolations(reportPage)).toEqual([]);
  });
}

test('the keyboard scrolls a screen that has no controls', async ({ page }) => {
  await showScenario(page, SCENARIOS.schedule);
  await page.getByRole('button', { name: 'Back' }).press('Tab');

  await page.keyboard.press('End');

  await expect(page.getByTestId('schedule-item').last()).toBeInViewport();
});
