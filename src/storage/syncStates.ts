import { z } from 'zod';

import { createCollection } from './collection';

export const syncStates = createCollection({
  name: 'syncStates',
  schema: z.object({ id: z.string() }),
  getKey: (record) => record.id,
});
