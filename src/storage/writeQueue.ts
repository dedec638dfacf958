import { z } from 'zod';

import { createCollection } from './collection';
import { getOwnerId, isGuestId } from './owner';

// A write names a stored record, so its sender sends the latest version and edits coalesce.
const queuedWriteSchema = z.object({
  kind: z.enum(['report', 'favorite', 'wrongItem', 'score']),
  recordKey: z.string(),
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type WriteKind = QueuedWrite['kind'];

export function getWriteKey({ kind, recordKey }: QueuedWrite): string {
  return `${kind}/${recordKey}`;
}

export const queuedWrites = createCollection({
  name: 'queuedWrites',
  schema: queuedWriteSchema,
  getKey: getWriteKey,
});

/** Call this in the tick that stores the records, so that both reach the disk together. */
export function enqueueWrites(kind: WriteKind, recordKeys: readonly string[]): void {
  // Sign-in queues all of a guest's records, so until then only reports need an entry.
  if (kind !== 'report' && isGuestId(getOwnerId())) return;
  void queuedWrites.putRecords(recordKeys.map((recordKey) => ({ kind, recordKey })));
}
