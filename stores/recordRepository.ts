import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/types';

import { ActionError } from './actionError';

const FORMAT_VERSION = 1;
// At three bytes a character this fits Android's 2 MB row. A larger row fails every `multiGet`.
const MAX_RECORD_LENGTH = 600_000;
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

  function decodeRecord(key: string, text: string): { data: Data } | { reason: UnreadableReason } {
    try {
      const envelope = v.parse(EnvelopeSchema, JSON.parse(text));
      if (envelope.formatVersion > FORMAT_VERSION) return { reason: 'newerFormat' };
      const data = v.parse(schema, envelope.data);
      return key === keyPrefix + getId(data) ? { data } : { reason: 'corrupt' };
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
      const result = decodeRecord(key, text);
      if ('data' in result) records.push(result.data);
      else unreadableRecords.set(key, { reason: result.reason, text });
    }
    return records;
  }

  function encodeRecord(key: string, data: Data): string {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
    if (text.length > MAX_RECORD_LENGTH) {
      throw new RangeError(`Record "${key}" has length ${text.length}, over ${MAX_RECORD_LENGTH}`);
    }
    return text;
  }

  /**
   * Returns the records as they will load. It never replaces a record of a newer format, and it
   * keeps a copy of a corrupt one.
   */
  async function saveAll(records: readonly Data[]): Promise<Data[]> {
    // Validating here guarantees that whatever is written can be read again.
    const validRecords = records.map((record) => v.parse(schema, record));
    const entries: [string, string][] = [];
    for (const record of validRecords) {
      const key = keyPrefix + getId(record);
      const unreadable = unreadableRecords.get(key);
      if (unreadable?.reason === 'newerFormat') throw new ActionError('newerFormat');
      if (unreadable) entries.push([`corrupt/${Date.now()}/${key}`, unreadable.text]);
      entries.push([key, encodeRecord(key, record)]);
    }
    // AsyncStorage rejects an empty batch.
    if (entries.length > 0) await storage.multiSet(entries);
    for (const [key] of entries) unreadableRecords.delete(key);
    return validRecords;
  }

  return {
    loadAll,
    saveAll,
    remove: (id: string) => storage.removeItem(keyPrefix + id),
    getUnreadableReasons: () => [...unreadableRecords.values()].map((record) => record.reason),
  };
}
