import { z } from 'zod';

import { createCollection } from './collection';

export const crosswordBoards = createCollection({
  name: 'crosswordBoards',
  schema: z.object({ id: z.string() }),
  getKey: (record) => record.id,
});
