import { z } from 'zod';

import { zProvider } from '@/api/generated/zod.gen';

import { createCollection } from './collection';

const RECORD_KEY = 'account';

const syncStateSchema = z.object({
  provider: zProvider,
  displayName: z.string(),
  /** Names the session's entry in the token store. Null once the session has expired. */
  tokenId: z.string().nullable(),
  /** The `since` of the next pull. */
  cursor: z.int(),
  /** True while a deletion request has had no answer. A revoked session then confirms it. */
  isDeletionPending: z.boolean().optional(),
});

type SyncState = z.infer<typeof syncStateSchema>;

/** Holds one record for an account, and none for a guest. */
export const syncStates = createCollection({
  name: 'syncStates',
  schema: syncStateSchema,
  getKey: () => RECORD_KEY,
});

export function getSyncState(): SyncState | undefined {
  return syncStates.getRecord(RECORD_KEY);
}

export function useSyncStateField<Field extends keyof SyncState>(
  field: Field,
): SyncState[Field] | undefined {
  return syncStates.useRecords((records) => records.get(RECORD_KEY)?.[field]);
}

export function updateSyncState(changes: Partial<SyncState>): void {
  const syncState = getSyncState();
  if (syncState) void syncStates.putRecords([{ ...syncState, ...changes }]);
}
