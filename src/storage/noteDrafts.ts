import { z } from 'zod';

import { createCollection } from './collection';

/**
 * Typed text that is not in its favorite yet. A draft over the length limit stays on this phone,
 * whole, until the user shortens it.
 */
export const noteDrafts = createCollection({
  name: 'noteDrafts',
  schema: z.object({
    idiomId: z.string(),
    text: z.string(),
    /** The favorite's note when the draft began. */
    baseNote: z.string().optional(),
  }),
  getKey: (draft) => draft.idiomId,
});
