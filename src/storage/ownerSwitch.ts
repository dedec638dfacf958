import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { crosswordBoards } from './crosswordBoards';
import { discardedNotes } from './discardedNotes';
import { favorites } from './favorites';
import { learnDays } from './learnDays';
import { noteDrafts } from './noteDrafts';
import { getOwnerId, getOwnerPrefix, GUEST_ID_PREFIX, RECORDS_PREFIX, useOwner } from './owner';
import { quizAttempts } from './quizAttempts';
import { reports } from './reports';
import { deleteRows, listKeys, readRows, writeRows } from './rows';
import { syncStates } from './syncStates';
import { queuedWrites } from './writeQueue';
import { wrongItems } from './wrongItems';

const OWNER_KEY = 'owner';
/** Names a previous owner until its rows are deleted, so that a launch can finish the deletion. */
const DELETED_OWNER_KEY = 'deletedOwner';
const COLLECTIONS = {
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
};

export type CollectionName = keyof typeof COLLECTIONS;

/**
 * Replaces the owner and every collection in one tick, so no write lands between the two. Records
 * that the caller stores in that tick reach the disk in the same write as the new owner's id.
 */
type CommitOwnerSwitch = (options?: { deletesPreviousOwner: boolean }) => Promise<void>;

export function createGuestId(): string {
  return GUEST_ID_PREFIX + randomUUID();
}

export async function loadOwner(): Promise<void> {
  const [deletedId] = await readRows([DELETED_OWNER_KEY], z.string());
  if (deletedId) await deleteOwnerRows(deletedId);
  const [storedId] = await readRows([OWNER_KEY], z.string());
  await switchOwner(storedId ?? (await findStoredGuestId()) ?? createGuestId());
}

export async function switchOwner(ownerId: string): Promise<void> {
  const commitSwitch = await prepareOwnerSwitch(ownerId);
  await commitSwitch();
}

/** Reads the records of `ownerId`, and changes nothing until the returned function is called. */
export async function prepareOwnerSwitch(ownerId: string): Promise<CommitOwnerSwitch> {
  const rowKeys = await listKeys(getOwnerPrefix(ownerId));
  const loads = await Promise.all(
    Object.values(COLLECTIONS).map((collection) => collection.prepareLoad(ownerId, rowKeys)),
  );
  return async (options) => {
    const deletedId = options?.deletesPreviousOwner ? getOwnerId() : undefined;
    useOwner.setState({ ownerId });
    loads.forEach((finishLoad) => finishLoad());
    if (deletedId) void writeRows([[DELETED_OWNER_KEY, deletedId]]);
    const isSaved = await writeRows([[OWNER_KEY, ownerId]]);
    if (deletedId && isSaved) await deleteOwnerRows(deletedId);
  };
}

async function deleteOwnerRows(ownerId: string): Promise<void> {
  await deleteRows([...(await listKeys(getOwnerPrefix(ownerId))), DELETED_OWNER_KEY]);
}

/** Recovers a guest's records when the row that names their owner is lost. */
async function findStoredGuestId(): Promise<string | undefined> {
  const [key] = await listKeys(RECORDS_PREFIX + GUEST_ID_PREFIX);
  return key?.split('/')[1];
}
