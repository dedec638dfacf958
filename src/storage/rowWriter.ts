import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearCache } from './cache';
import { reportStorageProblem } from './problems';

/** Serialized rows that are not on disk yet, by key. Null marks a deletion. */
const unsavedRows = new Map<string, string | null>();
/** Keys that hold data which could not be read, and so must not be written or deleted. */
const lockedKeys = new Set<string>();
let lastFlush = Promise.resolve(true);

export function resetRowWriter(): void {
  unsavedRows.clear();
  lockedKeys.clear();
}

export function lockKey(key: string): void {
  lockedKeys.add(key);
}

export function getUnsavedRows(): ReadonlyMap<string, string | null> {
  return unsavedRows;
}

/**
 * Resolves to whether the rows are on disk. Rows staged in one tick share one `multiSet`, and
 * deletions follow it. Rows that fail stay staged for the next flush.
 */
export async function stageRows(rows: readonly [string, string | null][]): Promise<boolean> {
  for (const [key, value] of rows) unsavedRows.set(key, value);
  const hasLockedKey = rows.some(([key]) => lockedKeys.has(key));
  if (hasLockedKey) reportStorageProblem('readFailed');
  return (await flushRows()) && !hasLockedKey;
}

export function flushRows(): Promise<boolean> {
  lastFlush = lastFlush.then(saveUnsavedRows);
  return lastFlush;
}

async function saveUnsavedRows(): Promise<boolean> {
  const rows = [...unsavedRows].filter(([key]) => !lockedKeys.has(key));
  const updates = rows.filter((row): row is [string, string] => row[1] !== null);
  const deletedKeys = rows.filter(([, value]) => value === null).map(([key]) => key);
  // On iOS `multiSet` is not atomic for long values, so a note's copy is saved before its
  // original is overwritten.
  const noteCopies = updates.filter(([key]) => key.includes('/discardedNotes/'));
  try {
    if (noteCopies.length > 0) await saveEvictingCache(noteCopies);
    if (updates.length > 0) await saveEvictingCache(updates);
    if (deletedKeys.length > 0) await AsyncStorage.multiRemove(deletedKeys);
  } catch {
    reportStorageProblem('writeFailed');
    return false;
  }
  for (const [key, value] of rows) {
    if (unsavedRows.get(key) === value) unsavedRows.delete(key);
  }
  return true;
}

async function saveEvictingCache(updates: [string, string][]): Promise<void> {
  try {
    await AsyncStorage.multiSet(updates);
  } catch {
    await clearCache();
    await AsyncStorage.multiSet(updates);
  }
}
