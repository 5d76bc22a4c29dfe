import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/types';

import { ActionError } from './actionError';

const FORMAT_VERSION = 1;
const EnvelopeSchema = v.object({ formatVersion: v.number(), data: v.unknown() });

export type UnreadableReason = 'corrupt' | 'newerFormat';

interface RepositoryOptions<Data> {
  storage: KeyValueStorage;
  /** Records are stored under `quoin/<name>/<id>`. */
  name: string;
  schema: v.GenericSchema<Data>;
  getId: (data: Data) => string;
}

/** Keeps each record under its own key, because Android limits a key to about 2 MB. */
export function createRecordRepository<Data>(options: RepositoryOptions<Data>) {
  const { storage, name, schema, getId } = options;
  const keyPrefix = `quoin/${name}/`;
  const unreadableRecords = new Map<string, { reason: UnreadableReason; text: string }>();

  function decodeRecord(text: string): { data: Data } | { reason: UnreadableReason } {
    try {
      const envelope = v.parse(EnvelopeSchema, JSON.parse(text));
      if (envelope.formatVersion > FORMAT_VERSION) return { reason: 'newerFormat' };
      return { data: v.parse(schema, envelope.data) };
    } catch {
      return { reason: 'corrupt' };
    }
  }

  async function loadAll(allKeys: readonly string[]): Promise<Data[]> {
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const records: Data[] = [];
    unreadableRecords.clear();
    for (const [key, text] of await storage.multiGet(keys)) {
      if (text === null) continue;
      const result = decodeRecord(text);
      if ('data' in result) records.push(result.data);
      else unreadableRecords.set(key, { reason: result.reason, text });
    }
    return records;
  }

  /** Never replaces a record of a newer format, and keeps a copy of a corrupt one. */
  async function saveAll(records: readonly Data[]): Promise<void> {
    const entries: [string, string][] = [];
    for (const record of records) {
      const key = keyPrefix + getId(record);
      const unreadable = unreadableRecords.get(key);
      if (unreadable?.reason === 'newerFormat') throw new ActionError('newerFormat');
      if (unreadable) entries.push([`corrupt/${Date.now()}/${key}`, unreadable.text]);
      // Validating here guarantees that whatever is written can be read again.
      const data = v.parse(schema, record);
      entries.push([key, JSON.stringify({ formatVersion: FORMAT_VERSION, data })]);
    }
    // AsyncStorage rejects an empty batch.
    if (entries.length > 0) await storage.multiSet(entries);
    for (const [key] of entries) unreadableRecords.delete(key);
  }

  return {
    loadAll,
    saveAll,
    remove: (id: string) => storage.removeItem(keyPrefix + id),
    getUnreadableReasons: () => [...unreadableRecords.values()].map((record) => record.reason),
  };
}
