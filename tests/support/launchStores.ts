import { getAccess } from '@/domain/entitlement';
import { createStores, type Stores } from '@/stores/createStores';

import {
  createFakeServices,
  createPickedFile,
  type FakeServices,
  type FakeServicesOptions,
} from './fakeServices';

export type LaunchedStores = Stores & { services: FakeServices };

/** Creates new stores on existing `services`, as a restart does, and waits for hydration. */
export async function relaunchStores(services: FakeServices): Promise<LaunchedStores> {
  const stores = createStores(services);
  await new Promise<void>((resolve) => {
    stores.hydrationStore.subscribe(({ status }) => {
      if (status !== 'loading') resolve();
    });
  });
  return { ...stores, services };
}

export function launchStores(options?: FakeServicesOptions) {
  return relaunchStores(createFakeServices(options));
}

export function listProjects({ projectStore }: Stores) {
  return [...projectStore.getState().projects.values()];
}

/** Access as a screen sees it, at the entitlement store's `now`. */
export function getProjectAccess(stores: Stores, projectId: string | null = null) {
  const { entitlement, now } = stores.entitlementStore.getState();
  return getAccess({ entitlement, now, projectId, projectCount: listProjects(stores).length });
}

/** Picks `text` as a file and imports all of its projects. */
export async function importText({ backupActions, services }: LaunchedStores, text: string) {
  services.backupFiles.pick.mockResolvedValueOnce(createPickedFile(text));
  const result = await backupActions.pickBackup();
  if (!result?.backup) throw new Error(`pickBackup returned errorCode "${result?.errorCode}"`);
  const projectIds = new Set(result.backup.projects.map((project) => project.id));
  await backupActions.importBackup(result.backup, projectIds);
}
