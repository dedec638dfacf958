import { create } from 'zustand';

import { getErrorMessageKey } from '@/i18n/errors';
import { translateMessage } from '@/i18n/translate';

const MAX_TOAST_COUNT = 3;

export interface Toast {
  message: string;
  kind?: 'success' | 'warning';
  action?: { label: string; onPress: () => void };
}

/** Toasts stack, so that a new one does not take away an earlier one's undo. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== toast.message), toast].slice(
      -MAX_TOAST_COUNT,
    ),
  }));
}

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((item) => item !== toast) }));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}

export function showRetryToast(message: string, onRetry: () => void): void {
  const action = { label: translateMessage('common.retry'), onPress: onRetry };
  showToast({ kind: 'warning', message, action });
}

export function showApiErrorToast(error: unknown, onRetry: () => void): void {
  showRetryToast(translateMessage(getErrorMessageKey(error)), onRetry);
}
