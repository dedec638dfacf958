import type { WriteSender } from '@/storage/writeQueueRunner';

export const accountSenders: WriteSender[] = [];
