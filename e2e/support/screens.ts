import type { Page } from '@playwright/test';

import { continueToSize, continueToStep, fillField, getButton, pressButtons } from './app';

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getSheet(page: Page, title: string) {
  return page.getByRole('dialog', { name: title, exact: true });
}

/** Skips the screens lower in the stack, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getProjectCard(page: Page, projectName: string) {
  return getButton(page, new RegExp(`^${projectName},`));
}

export function getRangeBar(page: Page) {
  return page.getByRole('img', { name: /^Planning range from/ });
}

/** Goes from Home to the wizard's last step, with a kitchen of `sizeText` m². */
export async function enterKitchen(page: Page, sizeText = '15') {
  await pressButtons(page, 'New estimate');
  await continueToSize(page, 'Kitchen');
  await fillField(page, 'Size in m²', sizeText);
  await continueToStep(page, 5);
}

/** The data of every stored record whose key starts with `keyPrefix`, in key order. */
export function readRecords(page: Page, keyPrefix: string) {
  return page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => JSON.parse(localStorage.getItem(key)).data),
    keyPrefix,
  );
}

export function readProjects(page: Page) {
  return readRecords(page, 'quoin/project/');
}

export function getLogoImage(page: Page) {
  return page.locator('[aria-label="Your logo"] img');
}
