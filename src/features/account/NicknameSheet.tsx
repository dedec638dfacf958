import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { useSession } from '@/api/session';
import { findNicknameProblem, MAX_NICKNAME_LENGTH, normalizeNickname } from '@/core/nicknames';
import { countCodePoints } from '@/core/text';
import { useTranslate } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { LengthCounter, TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { spacing } from '@/ui/tokens';

import { Avatar } from './Avatar';
import { renameAccount } from './profile';
import { useCloseSheetWhen } from './useCloseSheetWhen';
import { useSheetAction } from './useSheetAction';

export function NicknameSheet(): ReactNode {
  const translate = useTranslate();
  const session = useSession((state) => state.session);
  const [text, setText] = useState(session?.displayName ?? '');
  const nickname = normalizeNickname(text);
  const [refusedNickname, setRefusedNickname] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const { isBusy, runAction, dismissFailure } = useSheetAction('account.nickname.failed');
  useCloseSheetWhen(isSaved || !session);

  const problem = findNicknameProblem(nickname);
  // An empty field is a step on the way to a new name, so it is an error only once submitted.
  const hasVisibleError = problem === 'tooLong' || nickname === refusedNickname;

  async function saveNickname(): Promise<void> {
    if (problem) return setRefusedNickname(nickname);
    try {
      await renameAccount(nickname);
    } catch (error) {
      if (getErrorCode(error) === 'invalid_request') return setRefusedNickname(nickname);
      throw error;
    }
    showToast({ message: translate('account.nickname.done') });
    setIsSaved(true);
  }

  return (
    <Sheet
      title={translate('account.nickname.edit')}
      footer={
        <Button
          label={translate('account.nickname.save')}
          isBusy={isBusy}
          onPress={() => void runAction(saveNickname)}
        />
      }
    >
      <View style={layout.row}>
        <Avatar displayName={nickname} size={spacing.xxxl} />
        <View style={layout.fill}>
          <TextField
            autoFocus
            autoCorrect={false}
            returnKeyType="done"
            label={translate('account.nickname.title')}
            text={text}
            onChangeText={(nextText) => {
              dismissFailure();
              setText(nextText);
            }}
            onSubmitEditing={() => void runAction(saveNickname)}
          />
        </View>
      </View>
      {hasVisibleError && (
        <Banner
          icon={CircleAlert}
          message={translate(`account.nickname.${problem ?? 'refused'}`, {
            limit: MAX_NICKNAME_LENGTH,
          })}
        />
      )}
      <View style={styles.hintRow}>
        <Text variant="caption" color="textMuted" style={layout.fill}>
          {translate('account.nickname.hint')}
        </Text>
        <LengthCounter length={countCodePoints(nickname)} limit={MAX_NICKNAME_LENGTH} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hintRow: { flexDirection: 'row', gap: spacing.lg },
});
