import { openBrowserAsync } from 'expo-web-browser';

import { translateMessage } from '@/i18n/translate';

import { showRetryToast } from './toast';

export function openLink(url: string): void {
  openBrowserAsync(url).catch(() =>
    showRetryToast(translateMessage('common.errors.linkFailed'), () => openLink(url)),
  );
}
