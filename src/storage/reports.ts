import { z } from 'zod';

import { createCollection } from './collection';

export const reports = createCollection({
  name: 'reports',
  schema: z.object({ id: z.string() }),
  getKey: (record) => record.id,
});
