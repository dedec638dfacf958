import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useSession } from '@/api/session';
import { useTranslate } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { ConfirmationButtons } from './ConfirmationButtons';
import { deleteAccountAndSignOut } from './deletion';
import { useSignedOutReason } from './useAccountState';
import { useCloseSheetWhen } from './useCloseSheetWhen';
import { useSheetAction } from './useSheetAction';

const LOCAL_DATA_OPTIONS = ['keep', 'erase'] as const;

export function DeleteAccountSheet(): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const { tokenStore } = useServices();
  const [selectedOption, setSelectedOption] = useState<(typeof LOCAL_DATA_OPTIONS)[number]>('keep');
  const { isBusy, runAction, dismissFailure } = useSheetAction('account.deletion.failed');
  const hasSession = useSession(({ session }) => session !== null);
  const isDeleted = useSignedOutReason() === 'deleted' && !hasSession;
  useCloseSheetWhen(!hasSession && !isDeleted);

  async function confirmDeletion(): Promise<void> {
    await deleteAccountAndSignOut(tokenStore, { keepsLocalData: selectedOption === 'keep' });
    showToast({ message: translate('account.deleted.title') });
  }

  return (
    <Sheet
      title={translate(isDeleted ? 'account.deleted.title' : 'account.deletion.title')}
      footer={
        <ConfirmationButtons
          label={translate(isDeleted ? 'common.done' : 'account.deletion.confirm')}
          isBusy={isBusy}
          onPress={() => void runAction(confirmDeletion)}
        />
      }
    >
      {!isDeleted && <Text>{translate('account.deletion.message')}</Text>}
      <View
        role="radiogroup"
        aria-label={translate('account.deletion.question')}
        style={styles.group}
      >
        <Text variant="bodyBold">{translate('account.deletion.question')}</Text>
        {LOCAL_DATA_OPTIONS.map((option) => {
          const isSelected = option === selectedOption;
          const title = translate(`account.deletion.${option}.title`);
          const message = translate(`account.deletion.${option}.message`);
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              label={`${title}, ${message}`}
              disabled={isBusy}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => {
                dismissFailure();
                setSelectedOption(option);
              }}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'link' : 'outline'}
              />
              <View style={layout.fill}>
                <Text variant="bodyBold">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {message}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.option,
    backgroundColor: palette.inset,
  },
  selectedOption: { backgroundColor: palette.primarySurface },
}));
