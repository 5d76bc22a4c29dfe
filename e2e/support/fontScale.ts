import { expect, type Page } from '@playwright/test';

/**
 * Scales each text as React Native would, within its `maxFontSizeMultiplier` and
 * `allowFontScaling`. react-native-web drops both props, so they are read from React's fibers.
 */
function scaleRenderedText(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function getElementScale(element: Element): number | undefined {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return undefined;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      const scale = !scaledElements.has(element) && getElementScale(element);
      if (!scale || !element.checkVisibility()) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fontSizePx = parseFloat(fontSize) * scale;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.style.fontSize = `${fontSizePx}px`;
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['class'] });
}

/**
 * Simulates the system text size, which react-native-web lacks. Call it before the app loads.
 * Text metrics remain Chromium's, and the picker, date input and report preview do not scale.
 */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleRenderedText, fontScale);
  // `useWindowDimensions` returns a constant `fontScale` in a browser.
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    expect(body !== source, 'the bundle contains "fontScale:1,"').toBe(true);
    await route.fulfill({ response, body });
  });
}
