import type { Page } from '@playwright/test';

import { openApp } from './app';
import type { Scenario } from './scenarios';

/** Longer than the sheet and toast animations. */
const ANIMATION_WAIT_MS = 700;

export async function showScenario(page: Page, { url, seed, act }: Scenario) {
  await openApp(page, url, seed);
  await page.addStyleTag({ content: '[data-testid="dev-panel-tab"] { display: none }' });
  await act?.(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}
