import { z } from 'zod';

import { createCollection } from './collection';

export const quizAttempts = createCollection({
  name: 'quizAttempts',
  schema: z.object({ id: z.string() }),
  getKey: (record) => record.id,
});
