import type { WriteSender } from '@/storage/writeQueueRunner';

export const reportSender: WriteSender = {
  kind: 'report',
  batchSize: 1,
  canSend: () => false,
  sendRecords: async () => {},
  reportRefusal: () => {},
};
