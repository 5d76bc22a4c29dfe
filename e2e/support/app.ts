import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { LOGO_KEY_PREFIX } from '@/dev/browser/browserLogoFiles';
import { seedStorage, type StorageSeed } from '@/tests/support/builders';

export const WIDE_LOGO_PATH = path.join(__dirname, 'wide-logo.png');

export interface AppSeed extends StorageSeed {
  /** Raw storage entries. */
  entries?: Record<string, string>;
}

export function buildStorageEntries(seed: AppSeed): [string, string][] {
  const entries = new Map(Object.entries(seed.entries ?? {}));
  seedStorage({ entries }, seed);
  if (seed.profile?.logoFileName) {
    entries.set(
      LOGO_KEY_PREFIX + seed.profile.logoFileName,
      readFileSync(WIDE_LOGO_PATH, 'base64'),
    );
  }
  return [...entries];
}

/** Opens `url` with `seed` in storage. A reload keeps what the app has saved since. */
export async function openApp(page: Page, url = '/', seed: AppSeed = {}) {
  await page.addInitScript((entries) => {
    if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, buildStorageEntries(seed));
  await page.goto(url);
  await page.getByRole('main').waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each button in turn. Of two with the same name, it takes the later. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).last().click();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses Continue and waits for the step after it. */
export async function continueToStep(page: Page, stepNumber: number) {
  await pressButtons(page, 'Continue');
  await page.getByText(`Step ${stepNumber} of 5`).waitFor();
}

export async function continueToSize(page: Page, category: string) {
  await continueToStep(page, 2);
  await continueToStep(page, 3);
  await chooseOption(page, category);
  await continueToStep(page, 4);
}

export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<Page['setInputFiles']>[1],
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await chooser).setFiles(file);
}

export function buildTextFile(text: string) {
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Picks `option` in the dev panel, or runs the command of that name. */
export async function applyDevSetting(page: Page, option: string) {
  await page.getByTestId('dev-panel-tab').dispatchEvent('click');
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.or(getButton(page, option)).click();
  if (await radio.isVisible()) await pressButtons(page, 'Close panel');
}
