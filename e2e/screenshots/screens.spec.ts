import { test } from '@playwright/test';

import { SCENARIOS } from '../support/scenarios';
import { showScenario } from '../support/showScenario';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const MAX_FULL_HEIGHT = 2400;

function measureScrollOverflow() {
  const scrollAreas = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[inert]'),
  );
  return Math.max(0, ...scrollAreas.map((area) => area.scrollHeight - area.clientHeight));
}

test.describe.configure({ mode: 'parallel' });

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${device}-${colorScheme}`, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: device === 'tablet' ? 1 : 2 });

      for (const [name, scenario] of Object.entries(SCENARIOS)) {
        test(name, async ({ page }) => {
          const path = `output/screenshots/${device}-${colorScheme}/${name}`;
          await showScenario(page, scenario);
          await page.screenshot({ path: `${path}.png` });

          const overflow = await page.evaluate(measureScrollOverflow);
          if (overflow === 0) return;
          const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT);
          await page.setViewportSize({ ...viewport, height });
          await page.waitForTimeout(500);
          await page.screenshot({ path: `${path}.full.png` });
        });
      }
    });
  }
}
