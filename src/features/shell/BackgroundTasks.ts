import { useEffect } from 'react';

import { subscribeToResume } from '@/api/connectivity';
import { useSession } from '@/api/session';
import { accountSenders } from '@/features/account/accountSenders';
import { useAccountSync } from '@/features/account/useAccountSync';
import { useFavoriteDetailPrefetch } from '@/features/idiom/useFavoriteDetailPrefetch';
import { reportSender } from '@/features/report/reportSender';
import { useReminderSchedule } from '@/features/settings/useReminderSchedule';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { useOwner } from '@/storage/owner';
import { clearStorageProblem, useStorageProblem } from '@/storage/problems';
import { flushRows } from '@/storage/rowWriter';
import { useSettings } from '@/storage/settings';
import { startWriteQueue } from '@/storage/writeQueueRunner';
import { startClock } from '@/ui/clock';
import { dismissAllToasts, showRetryToast, showToast } from '@/ui/toast';

import { watchContentSettings } from './contentRefresh';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function BackgroundTasks(): null {
  useEffect(() => startClock(), []);
  useEffect(() => watchContentSettings(), []);
  useEffect(() => runWriteQueue(), []);
  // An undo that outlived its owner would write that owner's note into the next one's records.
  useEffect(() => useOwner.subscribe(dismissAllToasts), []);
  useNativeColorScheme();
  useStorageProblemToast();
  useAccountSync();
  useFavoriteDetailPrefetch();
  useReminderSchedule();
  return null;
}

function runWriteQueue(): () => void {
  const { retryWrites, stopQueue } = startWriteQueue([reportSender, ...accountSenders]);
  const cleanups = [subscribeToResume(retryWrites), useSession.subscribe(retryWrites), stopQueue];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}

function useNativeColorScheme(): void {
  const { setNativeColorScheme } = useServices();
  const themeMode = useSettings((settings) => settings.themeMode);
  useEffect(() => {
    setNativeColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [setNativeColorScheme, themeMode]);
}

function useStorageProblemToast(): void {
  const kind = useStorageProblem((problem) => problem.kind);
  useEffect(() => {
    if (kind === null) return;
    const message = translateMessage(`common.storage.${kind}`);
    if (kind === 'writeFailed') showRetryToast(message, flushRows);
    else showToast({ kind: 'warning', message });
    clearStorageProblem();
  }, [kind]);
}
