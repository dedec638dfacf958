import { z } from 'zod';

import { createCollection } from './collection';

const discardedNoteSchema = z.object({
  idiomId: z.string(),
  note: z.string(),
  /** The `updatedAt` of the favorite that held the note. */
  updatedAt: z.number(),
});

export type DiscardedNote = z.infer<typeof discardedNoteSchema>;

export function getDiscardedNoteKey({ idiomId, updatedAt }: DiscardedNote): string {
  return `${idiomId}/${updatedAt}`;
}

/** Notes that lost a merge to an edit which had not seen them. Idiom Detail offers them back. */
export const discardedNotes = createCollection({
  name: 'discardedNotes',
  schema: discardedNoteSchema,
  getKey: getDiscardedNoteKey,
});
