import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { getOwnerId, getOwnerPrefix } from './owner';
import { deleteRows, readRows, writeRows } from './rows';

/** The current owner's records of one kind: all in memory, and one storage row each. */
export interface Collection<Item> {
  useRecords: UseBoundStore<StoreApi<ReadonlyMap<string, Item>>>;
  getRecord: (key: string) => Item | undefined;
  listRecords: () => Item[];
  /** Updates memory at once, and resolves to whether the records are on disk. */
  putRecords: (records: readonly Item[]) => Promise<boolean>;
  deleteRecords: (keys: readonly string[]) => Promise<boolean>;
  /** Reads the records of `ownerId` among `rowKeys`; the returned function puts them in memory. */
  prepareLoad: (ownerId: string, rowKeys: readonly string[]) => Promise<() => void>;
}

interface CollectionOptions<Item> {
  name: string;
  schema: z.ZodType<Item>;
  getKey: (record: Item) => string;
}

export function createCollection<Item>({
  name,
  schema,
  getKey,
}: CollectionOptions<Item>): Collection<Item> {
  const useRecords = create<ReadonlyMap<string, Item>>(() => new Map());
  const getPrefix = (ownerId: string): string => `${getOwnerPrefix(ownerId)}${name}/`;

  return {
    useRecords,
    getRecord: (key) => useRecords.getState().get(key),
    listRecords: () => [...useRecords.getState().values()],

    putRecords(records) {
      const nextRecords = new Map(useRecords.getState());
      for (const record of records) nextRecords.set(getKey(record), record);
      const prefix = getPrefix(getOwnerId());
      const saving = writeRows(records.map((record) => [prefix + getKey(record), record]));
      useRecords.setState(nextRecords, true);
      return saving;
    },

    deleteRecords(keys) {
      const nextRecords = new Map(useRecords.getState());
      for (const key of keys) nextRecords.delete(key);
      const prefix = getPrefix(getOwnerId());
      const saving = deleteRows(keys.map((key) => prefix + key));
      useRecords.setState(nextRecords, true);
      return saving;
    },

    async prepareLoad(ownerId, rowKeys) {
      const prefix = getPrefix(ownerId);
      const ownKeys = rowKeys.filter((key) => key.startsWith(prefix));
      const records = await readRows(ownKeys, schema);
      return () =>
        useRecords.setState(new Map(records.map((record) => [getKey(record), record])), true);
    },
  };
}
