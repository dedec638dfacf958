import { createMutex } from '@/core/mutex';

/**
 * One sync request is in flight at a time. A push's answer replaces the record that was sent, so a
 * newer version pulled during that push would be lost behind the cursor.
 */
export const runSyncRequest = createMutex();
