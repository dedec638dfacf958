import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { useSession } from '@/api/session';
import { useTranslate } from '@/i18n/translate';
import { LinkRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { openDeleteAccountSheet, openNicknameSheet, openSignedOutSheet } from './accountNavigation';
import { useProviderName, useSignedOutReason } from './useAccountState';

export function AccountSection(): ReactNode {
  const translate = useTranslate();
  const session = useSession((state) => state.session);
  const reason = useSignedOutReason();
  const provider = useProviderName();
  return (
    <Section title={translate('account.title')}>
      {session ? (
        <LinkRow
          icon={UserRound}
          title={translate('account.nickname.title')}
          description={session.displayName}
          onPress={openNicknameSheet}
        />
      ) : (
        <LinkRow
          icon={LogIn}
          tint={reason === 'guest' ? 'primary' : 'incorrect'}
          title={translate(`account.${reason}.action`)}
          description={translate(`account.${reason}.title`)}
          onPress={openSignedOutSheet}
        />
      )}
      {(session || reason === 'expired') && (
        <LinkRow
          icon={LogOut}
          title={translate('account.signOut.action')}
          value={provider}
          onPress={() => router.navigate('/sheets/sign-out')}
        />
      )}
      {session && (
        <LinkRow
          icon={UserRoundX}
          tint="positive"
          title={translate('account.deletion.action')}
          onPress={openDeleteAccountSheet}
        />
      )}
    </Section>
  );
}
