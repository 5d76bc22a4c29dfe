import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { snapMarkup } from '@/domain/markup';
import {
  applyPriceBasis,
  applyProjectInput,
  createProject,
  getNextTimestamp,
  restorePriceBasis,
  type ProjectInput,
} from '@/domain/project';
import { ProjectSchema } from '@/domain/schemas';
import type { PriceBasis, Project, Quote } from '@/domain/types';

import { ActionError } from './actionError';
import { createRecordRepository, type UnreadableReason } from './recordRepository';
import { assertTradeEditable, type StoreContext } from './storeContext';

export type ClientDetails = Pick<Project, 'clientName' | 'siteAddress'>;

interface ProjectState {
  projects: ReadonlyMap<string, Project>;
  unreadableReasons: UnreadableReason[];
}

/** Each action writes first and updates the state after, so what is shown is what is stored. */
export function createProjectStore(context: StoreContext, getDefaultMarkup: () => number) {
  const { services, runExclusive, getCurrentAccess } = context;
  const store = createStore<ProjectState>(() => ({ projects: new Map(), unreadableReasons: [] }));
  const repository = createRecordRepository({
    storage: services.storage,
    name: 'project',
    schema: ProjectSchema,
    getId: (project) => project.id,
  });

  function publishProjects(records: readonly Project[]): void {
    const projects = new Map(store.getState().projects);
    for (const record of records) projects.set(record.id, record);
    store.setState({ projects, unreadableReasons: repository.getUnreadableReasons() });
  }

  /** The caller must hold the queue. */
  async function commitProjects(records: readonly Project[]): Promise<void> {
    publishProjects(await repository.saveAll(records));
  }

  function getProject(id: string): Project {
    const project = store.getState().projects.get(id);
    if (!project) throw new ActionError('notFound');
    return project;
  }

  function insertProject(buildProject: (id: string, timestamp: string) => Project) {
    return runExclusive(async () => {
      const { canCreateProject, tradeTools } = getCurrentAccess(null);
      if (!canCreateProject) throw new ActionError('projectLimit');
      const project = buildProject(randomUUID(), new Date().toISOString());
      const canSetMarkup = tradeTools === 'editable';
      await commitProjects([canSetMarkup ? project : { ...project, markupPct: 0 }]);
      return project.id;
    });
  }

  function updateProject(id: string, applyChange: (project: Project) => Project) {
    return runExclusive(async () => {
      const project = getProject(id);
      const updatedAt = getNextTimestamp(project.updatedAt, Date.now());
      await commitProjects([{ ...applyChange(project), updatedAt }]);
    });
  }

  function updateTradeFields(id: string, getFields: (project: Project) => Partial<Project>) {
    return updateProject(id, (project) => {
      assertTradeEditable(context);
      return { ...project, ...getFields(project) };
    });
  }

  return {
    ...store,
    commitProjects,
    load: async (keys: readonly string[]) => publishProjects(await repository.loadAll(keys)),

    addProject: (input: ProjectInput) =>
      insertProject((id, timestamp) =>
        createProject(input, { id, timestamp, markupPct: getDefaultMarkup() }),
      ),

    /** The copy is for another job, so it leaves out the client and the quotes. */
    duplicateProject: (sourceId: string, name: string) =>
      insertProject((id, timestamp) => ({
        ...getProject(sourceId),
        id,
        name,
        clientName: '',
        siteAddress: '',
        quotes: [],
        createdAt: timestamp,
        updatedAt: timestamp,
      })),

    editProject: (id: string, input: ProjectInput) =>
      updateProject(id, (project) => applyProjectInput(project, input)),

    renameProject: (id: string, name: string) =>
      updateProject(id, (project) => ({ ...project, name })),

    /** Reprices with the bundled data. */
    setPriceBasis: (id: string, priceBasis: PriceBasis | undefined) =>
      updateProject(id, (project) => applyPriceBasis(project, priceBasis)),

    undoPriceBasis: (previous: Project) =>
      updateProject(previous.id, (project) => restorePriceBasis(project, previous)),

    deleteProject: (id: string) =>
      runExclusive(async () => {
        // An unknown id may be the key of an unreadable record, which must stay.
        if (!store.getState().projects.has(id)) return;
        await repository.remove(id);
        const projects = new Map(store.getState().projects);
        projects.delete(id);
        store.setState({ projects });
      }),

    setMarkup: (id: string, markupPct: number) =>
      updateTradeFields(id, () => ({ markupPct: snapMarkup(markupPct) })),

    setClientDetails: (id: string, { clientName, siteAddress }: ClientDetails) =>
      updateTradeFields(id, () => ({ clientName, siteAddress })),

    /** Adds `quote`, or replaces the quote that has its id. */
    saveQuote: (id: string, quote: Quote) =>
      updateTradeFields(id, ({ quotes }) => ({
        quotes: [...quotes.filter((other) => other.id !== quote.id), quote],
      })),

    deleteQuote: (id: string, quoteId: string) =>
      updateTradeFields(id, ({ quotes }) => ({
        quotes: quotes.filter((quote) => quote.id !== quoteId),
      })),
  };
}

export type ProjectStore = ReturnType<typeof createProjectStore>;
