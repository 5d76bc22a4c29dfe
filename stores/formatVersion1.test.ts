// Every release must open these fixtures. Add fixtures for a new format; never regenerate these.
import { compareQuotes } from '@/domain/quotes';
import backupFixture from '@/tests/fixtures/backup-v1.json';
import storageFixture from '@/tests/fixtures/storage-v1.json';
import { buildEntitlement } from '@/tests/support/builders';
import { importText, launchStores, listProjects } from '@/tests/support/launchStores';

const EXTENSION_ID = '22263827-a7b7-4eb1-afff-fe577ea73d68';

async function importBackupFixture() {
  const stores = await launchStores({ entitlement: buildEntitlement('trade') });
  await importText(stores, JSON.stringify(backupFixture));
  return stores;
}

describe.each([
  ['storage', () => launchStores(storageFixture)],
  ['a backup', importBackupFixture],
])('%s of format version 1', (_, openFixture) => {
  it('opens a project with its snapshot', async () => {
    expect(listProjects(await openFixture())[0]).toMatchObject({
      id: EXTENSION_ID,
      name: 'A & B <Ltd> extension',
      countryCode: 'GB',
      areaType: 'town',
      category: 'extension',
      size: 25,
      unit: 'm2',
      finish: 'standard',
      markupPct: 20,
      clientName: 'Café Example',
      siteAddress: '2 Example Road\nLeeds',
      snapshot: {
        low: 60_563,
        mid: 71_250,
        high: 85_500,
        currency: 'GBP',
        labour: 32_062,
        material: 29_925,
        prelims: 9263,
        allowances: 2939,
        contingencyPct: 15,
        sourceType: 'ppp',
        dataYear: 2025,
        dataVersion: 1,
      },
      createdAt: '2026-03-02T09:00:00.000Z',
      updatedAt: '2026-03-02T09:00:00.004Z',
    });
  });

  it('opens the quotes', async () => {
    expect(listProjects(await openFixture())[0].quotes).toMatchObject([
      {
        contractorLabel: 'Builder A',
        amount: 52_000.5,
        currency: 'GBP',
        receivedOn: '2026-03-01',
        scopeNotes: 'Excludes "making good".',
        excludedTaxPct: 20,
      },
      { contractorLabel: 'Builder B', amount: 61_000, excludedTaxPct: null },
    ]);
  });

  it('matches the included items with the schedule', async () => {
    const { rows } = compareQuotes(listProjects(await openFixture())[0]);
    expect(rows.map((row) => row.missingItems.map((item) => item.number))).toEqual([[1], []]);
  });

  it('opens both price bases', async () => {
    expect(listProjects(await openFixture()).slice(1)).toMatchObject([
      {
        name: 'Roof',
        size: 2000,
        unit: 'ft2',
        priceBasis: { type: 'localPrices' },
        snapshot: { mid: 11_706, currency: 'USD' },
      },
      {
        name: '廚房',
        size: 12.5,
        priceBasis: { type: 'customRate', ratePerUnit: 30_000 },
        snapshot: { mid: 375_000, currency: 'TWD', sourceType: 'fxFallback' },
      },
    ]);
  });

  it('opens the business profile', async () => {
    const { businessStore } = await openFixture();
    expect(businessStore.getState().profile).toMatchObject({
      name: 'Example Building Ltd',
      phone: '020 7946 0000',
      email: 'office@example.com',
      address: '1 Example Street',
      terms: 'Valid for 30 days.',
      defaultMarkupPct: 12.5,
      updatedAt: '2026-03-02T09:00:00.001Z',
    });
  });

  it('opens the logo', async () => {
    const { businessStore } = await openFixture();
    expect(await businessStore.readLogo()).toBe(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    );
  });
});

describe('the entitlement cache of format version 1', () => {
  it('opens', async () => {
    const { entitlementStore } = await launchStores(storageFixture);
    expect(entitlementStore.getState().entitlement).toEqual({
      tier: 'trade',
      hasPass: true,
      hadTradeSubscription: true,
      passProjectId: EXTENSION_ID,
      tradeExpiresAt: '2026-04-01T09:00:00.000Z',
      lastVerifiedAt: '2026-03-02T09:00:00.000Z',
    });
  });
});
