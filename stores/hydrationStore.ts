import { createStore } from 'zustand/vanilla';

import { ActionError } from './actionError';

export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

interface HydrationState {
  status: 'loading' | 'ready' | 'failed';
}

/**
 * Owns the one queue through which all stores read and write. A write therefore waits for
 * hydration, and sees the result of every write before it.
 */
export function createHydrationStore(loadRecords: () => Promise<void>) {
  const store = createStore<HydrationState>(() => ({ status: 'loading' }));
  let queueTail: Promise<unknown> = Promise.resolve();

  const enqueueTask: RunExclusive = (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };

  const runExclusive: RunExclusive = (task) =>
    enqueueTask(() => {
      if (store.getState().status !== 'ready') throw new ActionError('notLoaded');
      return task();
    });

  function hydrate(): Promise<void> {
    store.setState({ status: 'loading' });
    return enqueueTask(() =>
      loadRecords().then(
        () => store.setState({ status: 'ready' }),
        () => store.setState({ status: 'failed' }),
      ),
    );
  }

  return { ...store, hydrate, runExclusive };
}
