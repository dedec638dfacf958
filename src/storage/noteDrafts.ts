import { z } from 'zod';

import { createCollection } from './collection';

/** Notes over the length limit. They stay on this phone, whole, until the user shortens them. */
export const noteDrafts = createCollection({
  name: 'noteDrafts',
  schema: z.object({ idiomId: z.string(), text: z.string() }),
  getKey: (draft) => draft.idiomId,
});
