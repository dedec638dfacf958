import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { crosswordBoards } from './crosswordBoards';
import { discardedNotes } from './discardedNotes';
import { favorites } from './favorites';
import { learnDays } from './learnDays';
import { noteDrafts } from './noteDrafts';
import { getOwnerPrefix, GUEST_ID_PREFIX, RECORDS_PREFIX, useOwner } from './owner';
import { quizAttempts } from './quizAttempts';
import { reports } from './reports';
import { listKeys, readRows, writeRows } from './rows';
import { syncStates } from './syncStates';
import { queuedWrites } from './writeQueue';
import { wrongItems } from './wrongItems';

const OWNER_KEY = 'owner';
const COLLECTIONS = [
  crosswordBoards,
  discardedNotes,
  favorites,
  learnDays,
  noteDrafts,
  quizAttempts,
  reports,
  syncStates,
  wrongItems,
  queuedWrites,
];

export function createGuestId(): string {
  return GUEST_ID_PREFIX + randomUUID();
}

export async function loadOwner(): Promise<void> {
  const [storedId] = await readRows([OWNER_KEY], z.string());
  await switchOwner(storedId ?? (await findStoredGuestId()) ?? createGuestId());
}

/** Replaces the owner and every collection in one tick, so no write lands between the two. */
export async function switchOwner(ownerId: string): Promise<void> {
  const rowKeys = await listKeys(getOwnerPrefix(ownerId));
  const loads = await Promise.all(COLLECTIONS.map((item) => item.prepareLoad(ownerId, rowKeys)));
  useOwner.setState({ ownerId });
  loads.forEach((finishLoad) => finishLoad());
  await writeRows([[OWNER_KEY, ownerId]]);
}

/** Recovers a guest's records when the row that names their owner is lost. */
async function findStoredGuestId(): Promise<string | undefined> {
  const [key] = await listKeys(RECORDS_PREFIX + GUEST_ID_PREFIX);
  return key?.split('/')[1];
}
