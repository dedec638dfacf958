import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { zReportReason } from '@/api/generated/zod.gen';

import { createCollection } from './collection';
import { enqueueWrites } from './writeQueue';

const reportSchema = z.object({
  id: z.string(),
  storyId: z.string().optional(),
  idiomId: z.string().optional(),
  reason: zReportReason,
  text: z.string(),
  createdAt: z.number(),
  state: z.enum(['queued', 'sent']),
});

export type Report = z.infer<typeof reportSchema>;

export const reports = createCollection({
  name: 'reports',
  schema: reportSchema,
  getKey: (report) => report.id,
});

export function queueReport(content: Omit<Report, 'id' | 'createdAt' | 'state'>): void {
  const id = randomUUID();
  void reports.putRecords([{ ...content, id, createdAt: Date.now(), state: 'queued' }]);
  enqueueWrites('report', [id]);
}
