import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { splitIntoChunks } from '@/core/arrays';

import { reportStorageProblem } from './problems';
import { flushRows, getUnsavedRows, lockKey, stageRows } from './rowWriter';

/** Stored with every row of user data. A release that raises it must migrate older rows. */
const FORMAT_VERSION = 1;

// `multiGet` removes duplicate keys with `indexOf`, so its time is quadratic in their number.
const MAX_KEYS_PER_READ = 500;

type StoredText = readonly [key: string, text: string | null];

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function writeRows(rows: readonly [key: string, data: unknown][]): Promise<boolean> {
  return stageRows(
    rows.map(([key, data]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })]),
  );
}

export function deleteRows(keys: readonly string[]): Promise<boolean> {
  return stageRows(keys.map((key) => [key, null]));
}

export async function listKeys(prefix: string): Promise<string[]> {
  await flushRows();
  const keys = new Set([...(await AsyncStorage.getAllKeys()), ...getUnsavedRows().keys()]);
  return [...keys].filter((key) => key.startsWith(prefix));
}

/** Returns the valid rows among `keys`. A row that cannot be used is reported and preserved. */
export async function readRows<Data>(
  keys: readonly string[],
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const unsavedRows = getUnsavedRows();
  const rows: Data[] = [];
  for (const [key, storedText] of await readTexts(keys)) {
    const text = unsavedRows.has(key) ? unsavedRows.get(key) : storedText;
    if (typeof text !== 'string') continue;
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      if (version > FORMAT_VERSION) markUnreadable(key);
      else rows.push(schema.parse(data));
    } catch {
      await quarantineRow(key, text);
    }
  }
  return rows;
}

async function readTexts(keys: readonly string[]): Promise<StoredText[]> {
  const texts: StoredText[] = [];
  for (const batch of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
    texts.push(...(await readBatch(batch)));
  }
  return texts;
}

async function readBatch(keys: readonly string[]): Promise<readonly StoredText[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    // One unreadable row fails the whole batch.
    return Promise.all(keys.map(async (key) => [key, await readText(key)] as const));
  }
}

async function readText(key: string): Promise<string | null> {
  try {
    return await AsyncStorage.getItem(key);
  } catch {
    markUnreadable(key);
    return null;
  }
}

function markUnreadable(key: string): void {
  lockKey(key);
  reportStorageProblem('readFailed');
}

/** Moves corrupt `text` to a key of its own, which frees `key` without destroying anything. */
async function quarantineRow(key: string, text: string): Promise<void> {
  reportStorageProblem('readFailed');
  await stageRows([
    [`corrupt/${key}/${Date.now()}`, text],
    [key, null],
  ]);
}
