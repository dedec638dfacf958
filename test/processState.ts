import { focusManager, onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { clearStorageProblem } from '@/storage/problems';
import { flushRows, resetRowWriter } from '@/storage/rowWriter';
import { dismissAllToasts } from '@/ui/toast';

/** Drops what ends with the app's process. Start-up replaces the other stores from storage. */
export async function resetProcessState() {
  queryClient.clear();
  resetRowWriter();
  await flushRows();
  clearStorageProblem();
  dismissAllToasts();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}
