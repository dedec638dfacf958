import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/api/session';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { MagpieAvatar } from '@/ui/mascots/MagpieAvatar';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { openNicknameSheet, openSignedOutSheet } from './accountNavigation';
import { Avatar } from './Avatar';
import { DiscardedNoteLinks } from './DiscardedNoteLinks';
import { NicknameText } from './NicknameText';
import { useProviderName, useSignedOutReason } from './useAccountState';

export function AccountCard(): ReactNode {
  const displayName = useSession(({ session }) => session?.displayName);
  return (
    <>
      {displayName === undefined ? <SignInCard /> : <ProfileCard displayName={displayName} />}
      <DiscardedNoteLinks />
    </>
  );
}

function SignInCard(): ReactNode {
  const translate = useTranslate();
  const reason = useSignedOutReason();
  return (
    <Card>
      <View style={styles.row}>
        <MagpieAvatar size={68} pose={reason === 'guest' ? 'standing' : 'asleep'} />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {translate(`account.${reason}.title`)}
          </Text>
          <Text color="textMuted">{translate(`account.${reason}.message`)}</Text>
        </View>
      </View>
      <Button label={translate(`account.${reason}.action`)} onPress={openSignedOutSheet} />
    </Card>
  );
}

function ProfileCard({ displayName }: { displayName: string }): ReactNode {
  const translate = useTranslate();
  const provider = useProviderName();
  return (
    <Card style={styles.row}>
      <Avatar displayName={displayName} size={56} />
      <View style={layout.fill}>
        <NicknameText variant="title">{displayName}</NicknameText>
        {provider !== undefined && (
          <Text variant="caption" color="textMuted">
            {translate('account.signedInWith', { provider })}
          </Text>
        )}
      </View>
      <IconButton
        icon={Pencil}
        label={translate('account.nickname.edit')}
        onPress={openNicknameSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
