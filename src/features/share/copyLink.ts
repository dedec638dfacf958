import { setStringAsync } from 'expo-clipboard';

import { translateMessage } from '@/i18n/translate';
import { showRetryToast, showToast } from '@/ui/toast';

export async function copyLink(url: string): Promise<void> {
  const isCopied = await setStringAsync(url).catch(() => false);
  if (isCopied) showToast({ message: translateMessage('share.linkCopied') });
  else showRetryToast(translateMessage('share.copyFailed'), () => copyLink(url));
}
