import type { Page } from '@playwright/test';

import { createSampleProjects } from '@/dev/sampleProjects';
import { serializeBackup } from '@/domain/backup';
import { applyPriceBasis } from '@/domain/project';
import { buildBackup, buildEntitlement, buildProfile, buildQuote } from '@/tests/support/builders';

import {
  applyDevSetting,
  buildTextFile,
  chooseOption,
  continueToSize,
  continueToStep,
  fillField,
  pickFile,
  pressButtons,
  WIDE_LOGO_PATH,
  type AppSeed,
} from './app';

/** One screen in one state. */
export interface Scenario {
  url: string;
  seed?: AppSeed;
  act?: (page: Page) => Promise<unknown>;
}

const projects = createSampleProjects();
const [extension, kitchen, roof, , villa] = projects;
const profile = buildProfile({ logoFileName: 'logo.png', defaultMarkupPct: 15 });
const EXTENSION = '/project/sample-extension';
const VILLA = '/project/sample-villa';
const WIZARD = '/wizard/country';
const BACKUP_FILE = buildTextFile(serializeBackup(buildBackup({ projects })));

const free = { projects: [extension] };
const pass = {
  projects: [extension, kitchen],
  entitlement: buildEntitlement('pass', { passProjectId: extension.id }),
};
const trade = { projects, profile, entitlement: buildEntitlement('trade') };
const lapsed = { projects, profile, entitlement: buildEntitlement('lapsed') };

const press =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);

function buyWithDevSetting(setting: string): Scenario {
  return {
    url: '/upgrade',
    act: async (page) => {
      await applyDevSetting(page, setting);
      await pressButtons(page, /^Buy/);
    },
  };
}

function enterSize(category: string, act: Scenario['act'], country?: RegExp): Scenario {
  return {
    url: WIZARD,
    act: async (page) => {
      if (country) {
        await page.getByRole('searchbox').fill(country.source);
        await chooseOption(page, country);
      }
      await continueToSize(page, category);
      await act(page);
    },
  };
}

const HOME_SCENARIOS: Record<string, Scenario> = {
  'home-empty': { url: '/' },
  'home-pass': { url: '/', seed: pass },
  'home-trade': { url: '/', seed: trade },
  'home-lapsed': { url: '/', seed: lapsed },
  'home-unreadable': { url: '/', seed: { ...free, entries: { 'quoin/project/broken': '{' } } },
  'home-no-matches': {
    url: '/',
    seed: trade,
    act: (page) => page.getByRole('searchbox').fill('zz'),
  },
  'home-sort': { url: '/', seed: trade, act: press('Sort estimates') },
  'home-actions': { url: '/', seed: { projects: [villa] }, act: press(/^Actions for/) },
  'home-rename': { url: '/', seed: free, act: press(/^Actions for/, 'Rename') },
  'home-delete': { url: '/', seed: free, act: press(/^Actions for/, 'Delete') },
  'not-found': { url: '/missing' },
};

const WIZARD_SCENARIOS: Record<string, Scenario> = {
  'wizard-country': { url: WIZARD },
  'wizard-country-no-matches': {
    url: WIZARD,
    act: (page) => page.getByRole('searchbox').fill('Atlantis'),
  },
  'wizard-area': { url: WIZARD, act: (page) => continueToStep(page, 2) },
  'wizard-category-warning': {
    url: `${WIZARD}?projectId=${extension.id}`,
    seed: trade,
    act: async (page) => {
      await continueToStep(page, 2);
      await continueToStep(page, 3);
      await chooseOption(page, 'Loft conversion');
    },
  },
  'wizard-size': enterSize('Extension', async (page) => {
    await fillField(page, 'Room 1, Length, metres', '5');
    await fillField(page, 'Room 1, Width, metres', '4');
  }),
  'wizard-size-error': enterSize('Kitchen', async (page) => {
    await fillField(page, 'Size in m²', '2,001');
    await pressButtons(page, 'Continue');
  }),
  'wizard-size-roof': enterSize(
    'Roofing',
    async (page) => {
      await fillField(page, 'Section 1, Length, feet', '40');
      await fillField(page, 'Section 1, Width, feet', '30');
      await fillField(page, 'Roof pitch', '6');
    },
    /United States/,
  ),
  'wizard-finish': enterSize('Kitchen', async (page) => {
    await chooseOption(page, 'Medium');
    await continueToStep(page, 5);
  }),
  'wizard-discard': {
    url: '/',
    act: async (page) => {
      await pressButtons(page, 'New estimate');
      await chooseOption(page, 'Albania');
      await pressButtons(page, 'Back');
    },
  },
};

const ESTIMATE_SCENARIOS: Record<string, Scenario> = {
  'result-free': { url: EXTENSION, seed: free },
  'result-newer-data': {
    url: EXTENSION,
    seed: {
      projects: [
        {
          ...extension,
          clientName: 'The householder',
          siteAddress: '1 Example Street',
          snapshot: { ...kitchen.snapshot, dataVersion: 0 },
        },
      ],
    },
  },
  'result-trade-long': { url: VILLA, seed: trade },
  'result-fallback': { url: '/project/sample-bathroom', seed: trade },
  'result-above-local': { url: '/project/sample-roof', seed: trade },
  'result-local-toast': {
    url: '/project/sample-roof',
    seed: trade,
    act: press('Use local prices'),
  },
  'result-move-pass': { url: '/project/sample-kitchen', seed: pass, act: press(/^Schedule/) },
  'price-basis': {
    url: '/project/sample-roof',
    seed: { projects: [applyPriceBasis(roof, { type: 'customRate', ratePerUnit: 6.5 })] },
    act: press('Change rate'),
  },
  working: { url: '/project/sample-roof/working', seed: trade },
  'working-long': { url: `${VILLA}/working`, seed: trade },
  'materials-preview': { url: `${EXTENSION}/materials`, seed: free },
  'materials-us': { url: '/project/sample-roof/materials', seed: trade },
  'materials-long': { url: `${VILLA}/materials`, seed: trade },
  schedule: { url: `${EXTENSION}/schedule`, seed: pass },
  'schedule-long': { url: `${VILLA}/schedule`, seed: trade },
  'schedule-locked': { url: `${EXTENSION}/schedule`, seed: free },
  contingency: { url: `${EXTENSION}/contingency`, seed: pass },
  'report-quote-request': {
    url: `${EXTENSION}/report`,
    seed: pass,
    act: (page) => chooseOption(page, 'Quote request'),
  },
  'report-pass': {
    url: `${EXTENSION}/report`,
    seed: { ...pass, projects: [{ ...extension, markupPct: 0 }] },
  },
  'report-pass-with-markup': { url: `${EXTENSION}/report`, seed: pass },
};

const UPGRADE_SCENARIOS: Record<string, Scenario> = {
  upgrade: { url: EXTENSION, seed: free, act: press(/^Schedule/) },
  'upgrade-trade-tools': { url: EXTENSION, seed: pass, act: press(/^Quotes/) },
  'upgrade-limit': { url: '/', seed: free, act: press('New estimate') },
  'upgrade-subscribed': { url: '/upgrade', seed: trade },
  'upgrade-busy': buyWithDevSetting('20'),
  'upgrade-offline': buyWithDevSetting('offline'),
  'upgrade-refused': buyWithDevSetting('refused'),
  'upgrade-pending': buyWithDevSetting('pending'),
  'upgrade-nothing-to-restore': { url: '/upgrade', act: press('Restore purchases') },
  'upgrade-unconfirmed': {
    url: '/upgrade',
    seed: trade,
    act: (page) => applyDevSetting(page, 'Go offline for 8 days'),
  },
};

const TRADE_SCENARIOS: Record<string, Scenario> = {
  markup: { url: `${EXTENSION}/markup`, seed: trade },
  'markup-long-lapsed': { url: `${VILLA}/markup`, seed: lapsed },
  quotes: { url: `${EXTENSION}/quotes`, seed: trade },
  'quotes-empty': { url: '/project/sample-kitchen/quotes', seed: trade },
  'quotes-long-lapsed': { url: `${VILLA}/quotes`, seed: lapsed },
  'quotes-need-review': {
    url: `${EXTENSION}/quotes`,
    seed: {
      ...trade,
      projects: [
        {
          ...extension,
          quotes: [
            buildQuote({ category: 'kitchen', contractorLabel: villa.name }),
            buildQuote({ id: 'quote-2', currency: 'EUR', scopeNotes: 'Skip hire is extra.' }),
          ],
        },
      ],
    },
  },
  'quote-edit': { url: `${EXTENSION}/quotes`, seed: trade, act: press(/Contractor A/) },
  'quote-errors': {
    url: `${EXTENSION}/quotes`,
    seed: trade,
    act: press('Add quote', 'Save quote'),
  },
  'report-client': { url: `${EXTENSION}/report`, seed: trade },
  'report-own-copy': {
    url: `${VILLA}/report`,
    seed: trade,
    act: (page) => chooseOption(page, 'Your copy'),
  },
  'report-client-details': {
    url: `${EXTENSION}/report`,
    seed: trade,
    act: press('Client details'),
  },
  business: { url: '/business', seed: trade },
  'business-empty': { url: '/business', seed: { entitlement: trade.entitlement } },
  'business-lapsed': { url: '/business', seed: lapsed },
  'business-unreadable-logo': {
    url: '/business',
    seed: trade,
    act: (page) => pickFile(page, 'Change logo', buildTextFile('not an image')),
  },
  'business-crop': {
    url: '/business',
    seed: trade,
    act: async (page) => {
      await pickFile(page, 'Change logo', WIDE_LOGO_PATH);
      await chooseOption(page, 'Wide');
    },
  },
};

const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  'settings-free': { url: '/settings' },
  'settings-trade': { url: '/settings', seed: trade },
  backup: { url: '/backup', seed: trade },
  'backup-error': {
    url: '/backup',
    act: (page) => pickFile(page, 'Choose backup file', buildTextFile('{}')),
  },
  'backup-preview': {
    url: '/backup',
    seed: { ...trade, projects: [extension] },
    act: (page) => pickFile(page, 'Choose backup file', BACKUP_FILE),
  },
  'backup-over-limit': {
    url: '/backup',
    act: (page) => pickFile(page, 'Choose backup file', BACKUP_FILE),
  },
  'about-sources': { url: '/about/sources' },
  'about-privacy': { url: '/about/privacy' },
  'about-terms': { url: '/about/terms' },
};

export const SCENARIOS = {
  ...HOME_SCENARIOS,
  ...WIZARD_SCENARIOS,
  ...ESTIMATE_SCENARIOS,
  ...UPGRADE_SCENARIOS,
  ...TRADE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
