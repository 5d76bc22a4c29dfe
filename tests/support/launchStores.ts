import { createStores, type Stores } from '@/stores/createStores';

import { createFakeServices, type FakeServices, type FakeServicesOptions } from './fakeServices';

/** Creates new stores on existing `services`, as a restart does, and waits for hydration. */
export async function relaunchStores(services: FakeServices) {
  const stores: Stores = createStores(services);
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

export function listProjects({ projectStore }: Pick<Stores, 'projectStore'>) {
  return [...projectStore.getState().projects.values()];
}
