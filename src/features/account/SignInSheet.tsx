import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSession } from '@/api/session';
import { useTranslate } from '@/i18n/translate';
import { ListRow } from '@/ui/ListRow';
import { Landscape } from '@/ui/mascots/Landscape';
import { Magpie } from '@/ui/mascots/Magpie';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';

import { ProviderButtons } from './ProviderButtons';
import { useProviderName } from './useAccountState';
import { useCloseSheetWhen } from './useCloseSheetWhen';

const MIN_WINDOW_HEIGHT_FOR_PICTURE = 660;

export function SignInSheet(): ReactNode {
  const translate = useTranslate();
  const { height, fontScale } = useWindowDimensions();
  const provider = useProviderName();
  useCloseSheetWhen(useSession(({ session }) => session !== null));
  return (
    <Sheet
      title={translate('account.guest.action')}
      footer={
        <>
          <ProviderButtons />
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.hint}
          >
            {provider
              ? translate('account.signIn.sameAccountHint', { provider })
              : translate('account.signIn.platformHint')}
          </Text>
        </>
      }
    >
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_PICTURE && (
        <Landscape style={styles.picture}>
          <Magpie pose="cheering" size={112} />
        </Landscape>
      )}
      <ListRow icon={RefreshCw} title={translate('account.signIn.syncBenefit')} />
      <ListRow icon={Trophy} title={translate('account.signIn.leaderboardBenefit')} />
      <ListRow icon={ShieldCheck} title={translate('account.signIn.privacyBenefit')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { height: 132, alignItems: 'center', justifyContent: 'flex-end' },
  hint: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
