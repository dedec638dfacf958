import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { Banner } from '@/ui/Banner';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';

import { ConfirmationButtons } from './ConfirmationButtons';
import { signOut } from './signOut';
import { useSignedOutReason, useUnsentChangeCount } from './useAccountState';
import { useCloseSheetWhen } from './useCloseSheetWhen';
import { useSheetAction } from './useSheetAction';

export function SignOutSheet(): ReactNode {
  const translate = useTranslate();
  const { tokenStore } = useServices();
  const count = useUnsentChangeCount();
  const { isBusy, runAction } = useSheetAction('account.signOut.failed');
  useCloseSheetWhen(useSignedOutReason() === 'guest');

  async function confirmSignOut(): Promise<void> {
    await signOut(tokenStore);
    showToast({ message: translate('account.signOut.done') });
  }

  return (
    <Sheet
      title={translate('account.signOut.title')}
      footer={
        <ConfirmationButtons
          label={translate('account.signOut.action')}
          isBusy={isBusy}
          onPress={() => void runAction(confirmSignOut)}
        />
      }
    >
      <Text>{translate('account.signOut.message')}</Text>
      {count > 0 && <Banner message={translate('account.signOut.unsent', { count })} />}
    </Sheet>
  );
}
