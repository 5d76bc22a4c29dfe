import type { KeyValueStorage } from '@/services/types';

type Operation = 'read' | 'write';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The entries of each successful `multiSet`, in order. */
  writtenBatches: (readonly (readonly [string, string])[])[];
  /** A function is called once for each operation, which fails when it returns `true`. */
  setFailure(operation: Operation, failure: boolean | (() => boolean)): void;
  setDelay(operation: Operation, delayMs: number): void;
}

/** An in-memory AsyncStorage. A failed write changes nothing. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  const writtenBatches: FakeStorage['writtenBatches'] = [];
  const shouldFail = { read: () => false, write: () => false };
  const delaysMs = { read: 0, write: 0 };

  async function simulateOperation(operation: Operation): Promise<void> {
    const delayMs = delaysMs[operation];
    // Without a timer at 0 ms, calls also resolve under Jest's fake timers.
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (shouldFail[operation]()) throw new Error(`Simulated storage ${operation} failure`);
  }

  return {
    entries,
    writtenBatches,
    setFailure(operation, failure) {
      shouldFail[operation] = typeof failure === 'function' ? failure : () => failure;
    },
    setDelay(operation, delayMs) {
      delaysMs[operation] = delayMs;
    },
    async getAllKeys() {
      await simulateOperation('read');
      return [...entries.keys()];
    },
    async multiGet(keys) {
      await simulateOperation('read');
      return keys.map((key) => [key, entries.get(key) ?? null] as const);
    },
    async multiSet(batch) {
      if (batch.length === 0) throw new Error('multiSet requires at least one entry');
      await simulateOperation('write');
      for (const [key, text] of batch) entries.set(key, text);
      writtenBatches.push(batch);
    },
    async removeItem(key) {
      await simulateOperation('write');
      entries.delete(key);
    },
  };
}
