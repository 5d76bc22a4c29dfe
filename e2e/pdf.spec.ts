import type { Page } from '@playwright/test';

import type { Project } from '@/domain/types';
import { buildEntitlement, buildProfile, buildProject } from '@/tests/support/builders';

import { chooseOption, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { normalizeText, printReport } from './support/pdf';
import { getRangeBar, getVisibleText } from './support/screens';

const PROJECT_URL = '/project/project-1';
const MARKETS = {
  UK: { locale: 'en-GB', project: buildProject({ markupPct: 12.5 }) },
  US: {
    locale: 'en-US',
    project: buildProject({ countryCode: 'US', category: 'roofing', size: 2000, markupPct: 20 }),
  },
  Indonesia: {
    locale: 'id-ID',
    project: buildProject({ countryCode: 'ID', category: 'newBuild', size: 333, markupPct: 7.5 }),
  },
};
const TRADE_REPORTS = ['Client report', 'Your copy', 'Quote request'];
/** A page that holds only the running footer has about 12 words. */
const MIN_PAGE_WORD_COUNT = 25;

function buildTradeSeed(project: Project) {
  return {
    projects: [project],
    profile: buildProfile({ logoFileName: 'logo.png' }),
    entitlement: buildEntitlement('trade'),
  };
}

/** The amount beside the last visible `label`. */
async function readAmount(page: Page, label: string | RegExp) {
  const amount = getVisibleText(page, label).last().locator('+ *');
  await expect(amount).toHaveText(/\d/);
  return normalizeText(await amount.innerText());
}

/** The trailing space stops a prefix of a longer amount from matching. */
async function printReportText(page: Page) {
  return `${(await printReport(page)).join(' ')} `;
}

for (const [market, { locale, project }] of Object.entries(MARKETS)) {
  test.describe(market, () => {
    test.use({ locale });

    test('the project report has the totals on screen', async ({ page }) => {
      await openApp(page, PROJECT_URL, {
        projects: [project],
        entitlement: buildEntitlement('pass', { passProjectId: project.id }),
      });
      await expect(getRangeBar(page)).toBeVisible();
      const low = await readAmount(page, 'Low');
      const high = await readAmount(page, 'High');
      await page.goto(`${PROJECT_URL}/contingency`);
      const midpoint = await readAmount(page, 'Planning midpoint');
      const contingency = await readAmount(page, /^Contingency, .* on top$/);
      const total = await readAmount(page, 'Total to set aside');

      await page.goto(`${PROJECT_URL}/report`);
      const text = await printReportText(page);

      expect(text).toContain(` ${low} ${high} `);
      expect(text).toContain(`Planning midpoint ${midpoint} `);
      expect(text).toContain(`Contingency (${project.snapshot.contingencyPct}%) ${contingency} `);
      expect(text).toContain(`Total to set aside ${total} `);
    });

    test('the client report has the client total on screen', async ({ page }) => {
      await openApp(page, `${PROJECT_URL}/markup`, buildTradeSeed(project));
      const clientTotal = await readAmount(page, 'Client total');

      await page.goto(`${PROJECT_URL}/report`);

      expect(await printReportText(page)).toContain(`Estimated total ${clientTotal} `);
    });

    test('no report has a blank page', async ({ page }) => {
      await openApp(page, `${PROJECT_URL}/report`, buildTradeSeed(project));

      for (const report of TRADE_REPORTS) {
        await chooseOption(page, report);
        await expect(page.getByRole('radio', { name: report })).toBeChecked();
        const wordCounts = (await printReport(page)).map((text) => text.split(' ').length);
        expect(wordCounts, report).not.toHaveLength(0);
        expect(Math.min(...wordCounts), report).toBeGreaterThan(MIN_PAGE_WORD_COUNT);
      }
    });
  });
}

for (const report of TRADE_REPORTS) {
  test(`"${report}" prints a name with markup characters and Arabic as typed`, async ({ page }) => {
    const name = 'Loft <b>2</b> &amp; roof & تجديد مطبخ';
    await openApp(page, `${PROJECT_URL}/report`, buildTradeSeed(buildProject({ name })));
    await chooseOption(page, report);
    await expect(page.getByRole('radio', { name: report })).toBeChecked();

    expect(await printReportText(page)).toContain(name);
  });
}

test('the preview of a client report shows the logo', async ({ page }) => {
  await openApp(page, `${PROJECT_URL}/report`, buildTradeSeed(buildProject()));
  const logo = page.frameLocator('iframe').getByRole('img', { name: 'Business logo' });
  await expect(logo).toHaveJSProperty('naturalWidth', 1000);
});
