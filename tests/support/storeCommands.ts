// Each command runs on the real stores and on a plain model, which says what the outcome must be.
import { ActionError } from '@/stores/actionError';

import { buildBackup, buildProject, buildProjectInput, buildQuote } from './builders';
import { relaunchStores } from './launchStores';

const HOUR_MS = 3_600_000;

export function createModel() {
  const cache = { hasPass: false, passId: null, pendingId: null, tradeEnd: 0, verifiedAt: 0 };
  return { projects: new Map(), cache, savedCache: cache };
}

export function getModelTier({ cache }) {
  const ageHours = (Date.now() - cache.verifiedAt) / HOUR_MS;
  if (ageHours >= 168 || ageHours < -24) return 'free';
  if (Date.now() < cache.tradeEnd) return 'trade';
  return cache.hasPass ? 'pass' : 'free';
}

function findLimitRefusal(model, addedCount) {
  const limit = { free: 1, pass: 2, trade: Infinity }[getModelTier(model)];
  return addedCount > 0 && model.projects.size + addedCount > limit ? 'projectLimit' : null;
}

/** Asserts the outcome of an action that writes once. Returns whether it was saved. */
async function expectOutcome({ writeLimit }, action, refusal = null) {
  const outcome = await action.then(
    () => 'saved',
    (error) => (error instanceof ActionError ? error.code : error.message),
  );
  expect(outcome).toBe(refusal ?? (writeLimit > 0 ? 'saved' : 'Simulated storage write failure'));
  return outcome === 'saved';
}

async function changeProject(step, action, { needsTrade, applyChange }) {
  const { model, id } = step;
  const project = model.projects.get(id);
  const isLocked = needsTrade && getModelTier(model) !== 'trade';
  if (await expectOutcome(step, action, project ? (isLocked ? 'locked' : null) : 'notFound')) {
    applyChange(project);
    project.updatedAt = Math.max(Date.now(), project.updatedAt + 1);
  }
}

function recordResponse({ model, billing }, isSaved) {
  const { hasPass, tier, tradeExpiresAt } = billing.getState().entitlement;
  const { cache } = model;
  const passId = cache.hasPass ? cache.passId : cache.pendingId;
  model.cache = {
    hasPass,
    passId: hasPass ? passId : null,
    pendingId: hasPass ? null : cache.pendingId,
    tradeEnd: tier === 'trade' ? Date.parse(tradeExpiresAt) : 0,
    verifiedAt: Date.now(),
  };
  if (isSaved) model.savedCache = model.cache;
}

function saveModelCache(model, changes) {
  model.cache = { ...model.cache, ...changes };
  model.savedCache = model.cache;
}

async function checkOnline(step) {
  await step.stores.entitlementStore.refresh();
  recordResponse(step, step.writeLimit > 0);
}

/** `step.value` is an integer from 1 to 2,000, and `step.id` is usually a saved project's id. */
export const COMMANDS = {
  async create(step) {
    const { stores, model, value } = step;
    const action = stores.projectStore.addProject(buildProjectInput({ size: value }));
    if (await expectOutcome(step, action, findLimitRefusal(model, 1))) {
      const project = { size: value, markupPct: 0, quotes: {}, updatedAt: Date.now() };
      model.projects.set(await action, project);
    }
  },

  edit(step) {
    const { stores, id, value } = step;
    const action = stores.projectStore.editProject(id, buildProjectInput({ size: value }));
    return changeProject(step, action, { applyChange: (project) => (project.size = value) });
  },

  setMarkup(step) {
    const markupPct = (step.value % 201) / 2;
    return changeProject(step, step.stores.projectStore.setMarkup(step.id, markupPct), {
      needsTrade: true,
      applyChange: (project) => (project.markupPct = markupPct),
    });
  },

  saveQuote(step) {
    const quote = buildQuote({ id: `quote-${step.value % 3}`, amount: step.value });
    return changeProject(step, step.stores.projectStore.saveQuote(step.id, quote), {
      needsTrade: true,
      applyChange: (project) => (project.quotes[quote.id] = quote.amount),
    });
  },

  deleteQuote(step) {
    const quoteId = `quote-${step.value % 3}`;
    return changeProject(step, step.stores.projectStore.deleteQuote(step.id, quoteId), {
      needsTrade: true,
      applyChange: (project) => delete project.quotes[quoteId],
    });
  },

  async delete(step) {
    const { stores, model, id } = step;
    if (!model.projects.has(id)) return;
    if (await expectOutcome(step, stores.projectStore.deleteProject(id))) model.projects.delete(id);
  },

  async import(step) {
    const { stores, model, value } = step;
    const id = value % 2 === 0 ? step.id : `imported-${value % 4}`;
    const updatedAt = Date.now() + ((value % 3) - 1) * HOUR_MS;
    const quotes = [buildQuote({ id: 'quote-0', amount: value })];
    const project = buildProject({
      id,
      size: value,
      quotes,
      updatedAt: new Date(updatedAt).toJSON(),
    });
    const backup = buildBackup({ projects: [project] });
    const action = stores.backupActions.importBackup(backup, new Set([id]));
    const local = model.projects.get(id);
    if (local && local.updatedAt >= updatedAt) return action;
    if (await expectOutcome(step, action, findLimitRefusal(model, local ? 0 : 1))) {
      const mergedQuotes = { ...local?.quotes, 'quote-0': value };
      model.projects.set(id, { size: value, markupPct: 0, quotes: mergedQuotes, updatedAt });
    }
  },

  async buyPass(step) {
    const { stores, model, billing, id, writeLimit } = step;
    if (!(await expectOutcome(step, stores.purchaseStore.buyPass(id)))) return;
    saveModelCache(model, { pendingId: id });
    recordResponse(step, writeLimit > 1);
    // The real app stores do not remember the project.
    billing.setEntitlement({ passProjectId: null });
  },

  async subscribe(step) {
    await step.stores.purchaseStore.subscribeTrade();
    recordResponse(step, step.writeLimit > 0);
  },

  async movePass(step) {
    const { stores, model, id } = step;
    const action = stores.entitlementStore.assignPass(id);
    if (!model.projects.has(id)) return expectOutcome(step, action, 'notFound');
    const hasUsablePass = model.cache.hasPass && getModelTier(model) !== 'free';
    if (hasUsablePass && model.cache.passId === id) return action;
    if (await expectOutcome(step, action, hasUsablePass ? null : 'locked')) {
      saveModelCache(model, { passId: id });
    }
  },

  checkOnline,

  lapse(step) {
    step.billing.lapseSubscription();
    return checkOnline(step);
  },

  refund(step) {
    step.billing.setEntitlement({ hasPass: false });
    return checkOnline(step);
  },

  /** Moves the clock by −3 to +10 days while offline. */
  async changeClock({ stores, billing, value }) {
    jest.setSystemTime(Date.now() + ((value % 14) - 3) * 24 * HOUR_MS);
    billing.setFailure('offline');
    await stores.entitlementStore.refresh();
    billing.setFailure(null);
  },

  /** Hydration reads four times. One read fails in half of the restarts, and the user retries. */
  async restart({ stores, model, value }) {
    let readIndex = 0;
    stores.services.storage.setFailure('read', () => readIndex++ === value % 8);
    Object.assign(stores, await relaunchStores(stores.services));
    if (stores.hydrationStore.getState().status === 'failed') {
      const action = stores.projectStore.addProject(buildProjectInput());
      await expect(action).rejects.toMatchObject({ code: 'notLoaded' });
      await stores.hydrationStore.hydrate();
    }
    stores.services.storage.setFailure('read', false);
    model.cache = model.savedCache;
  },
};
