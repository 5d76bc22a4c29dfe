import * as fc from 'fast-check';

import { buildClientSchedule } from '@/domain/markup';
import { sumValues } from '@/domain/money';
import { buildProjectSchedule } from '@/domain/schedule';
import { getProjectAccess, launchStores, listProjects } from '@/tests/support/launchStores';
import { COMMANDS, createModel, getModelTier } from '@/tests/support/storeCommands';

const START_TIME = Date.parse('2026-06-01T12:00:00.000Z');
const FINAL_RESTART = { command: 'restart', projectIndex: 0, value: 7, writeLimit: Infinity };

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Object.keys(COMMANDS), 'create', 'saveQuote'),
  projectIndex: fc.nat(9),
  value: fc.integer({ min: 1, max: 2000 }),
  // The number of writes that succeed in this step before storage fails.
  writeLimit: fc.constantFrom(Infinity, Infinity, Infinity, 1, 0),
});

function expectSavedProjects(stores, model) {
  const summaries = listProjects(stores).map(({ id, size, markupPct, quotes, updatedAt }) => [
    id,
    {
      size,
      markupPct,
      quotes: Object.fromEntries(quotes.map((quote) => [quote.id, quote.amount])),
      updatedAt: Date.parse(updatedAt),
    },
  ]);
  expect(Object.fromEntries(summaries)).toEqual(Object.fromEntries(model.projects));
}

function expectLocks(stores, model) {
  const tier = getModelTier(model);
  const ids = [...model.projects.keys()];
  expect(getProjectAccess(stores).tier).toBe(tier);
  expect(ids.filter((id) => getProjectAccess(stores, id).canViewDetails)).toEqual(
    ids.filter((id) => tier === 'trade' || (tier === 'pass' && model.cache.passId === id)),
  );
}

function expectReconciledTotals(project) {
  const { lines, contingency, clientTotal } = buildClientSchedule(project);
  const scheduleTotal = sumValues(buildProjectSchedule(project).map((item) => item.total));
  expect([project.snapshot.mid, scheduleTotal]).toEqual([project.size * 2850, project.size * 2850]);
  expect(sumValues(lines.map((line) => line.amount)) + contingency).toBe(clientTotal);
}

async function runSteps(steps) {
  jest.setSystemTime(START_TIME);
  const stores = await launchStores();
  const { storage, billing } = stores.services;
  const model = createModel();
  for (const { command, projectIndex, value, writeLimit } of [...steps, FINAL_RESTART]) {
    let writeCount = 0;
    storage.setFailure('write', () => writeCount++ >= writeLimit);
    const id = [...model.projects.keys()][projectIndex % model.projects.size] ?? 'unknown';
    await COMMANDS[command]({ stores, billing, model, id, value, writeLimit });

    expectSavedProjects(stores, model);
    expectLocks(stores, model);
    listProjects(stores).forEach(expectReconciledTotals);
  }
}

describe('random sequences of actions with storage failures', () => {
  it('lose no confirmed save, bypass no lock and keep totals reconciled', async () => {
    jest.useFakeTimers();
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { numRuns: 150 });
  });
});
