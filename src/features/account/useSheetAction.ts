import { isAxiosError } from 'axios';
import { useEffect, useRef, useState } from 'react';
import { ZodError } from 'zod';

import { getErrorMessageKey } from '@/i18n/errors';
import { type MessageKey, translateMessage } from '@/i18n/translate';
import { dismissToast, showToast, type Toast } from '@/ui/toast';

/** `signal` aborts when the sheet closes. */
type Action = (signal: AbortSignal) => Promise<void>;

interface SheetAction {
  isBusy: boolean;
  runAction: (action: Action) => Promise<void>;
  /** Call this when the input changes, since the toast's retry would send the old input. */
  dismissFailure: () => void;
}

/** Runs one action at a time. A failure shows a toast with retry for as long as the sheet is open. */
export function useSheetAction(failureKey: MessageKey): SheetAction {
  const [isBusy, setIsBusy] = useState(false);
  const [failureToast, setFailureToast] = useState<Toast | null>(null);
  const runningController = useRef<AbortController | null>(null);

  useEffect(() => () => runningController.current?.abort(), []);
  useEffect(() => {
    if (!failureToast) return;
    showToast(failureToast);
    return () => dismissToast(failureToast);
  }, [failureToast]);

  async function runAction(action: Action): Promise<void> {
    if (runningController.current) return;
    runningController.current = new AbortController();
    setIsBusy(true);
    setFailureToast(null);
    try {
      await action(runningController.current.signal);
    } catch (error) {
      setFailureToast({
        kind: 'warning',
        message: describeFailure(failureKey, error),
        action: { label: translateMessage('common.retry'), onPress: () => void runAction(action) },
      });
    }
    runningController.current = null;
    setIsBusy(false);
  }

  return { isBusy, runAction, dismissFailure: () => setFailureToast(null) };
}

function describeFailure(failureKey: MessageKey, error: unknown): string {
  const isRequestError = isAxiosError(error) || error instanceof ZodError;
  const keys = isRequestError ? [failureKey, getErrorMessageKey(error)] : [failureKey];
  return keys.map((key) => translateMessage(key)).join(' ');
}
