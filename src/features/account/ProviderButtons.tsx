import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useSession } from '@/api/session';
import { useTranslate } from '@/i18n/translate';
import { type IdentityProvider, PROVIDER_BUTTON_SIZE } from '@/services/identityProvider';
import { useServices } from '@/services/Services';
import { Banner } from '@/ui/Banner';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { signIn } from './signIn';
import { useSheetAction } from './useSheetAction';

function useAvailableProviders(): IdentityProvider[] | undefined {
  const { identityProviders } = useServices();
  const { data: availabilities } = useQuery({
    queryKey: ['providerAvailabilities'],
    queryFn: () => Promise.all(identityProviders.map((provider) => provider.checkAvailability())),
  });
  return availabilities && identityProviders.filter((_, index) => availabilities[index]);
}

export function ProviderButtons(): ReactNode {
  const translate = useTranslate();
  const { colorScheme, palette } = useTheme();
  const { tokenStore } = useServices();
  const isOnline = useIsOnline();
  const providers = useAvailableProviders();
  const { isBusy, runAction } = useSheetAction('account.signIn.failed');
  useAnnouncement(isBusy ? translate('account.signIn.inProgress') : null);

  async function signInWith(provider: IdentityProvider, signal: AbortSignal): Promise<void> {
    const credential = await provider.requestCredential();
    if (!credential) return;
    await signIn(tokenStore, { provider: provider.name, ...credential }, signal);
    const name = useSession.getState().session?.displayName;
    if (name) showToast({ message: translate('account.signIn.done', { name }) });
  }

  if (!providers) return null;
  if (providers.length === 0) {
    return <Banner icon={CircleAlert} message={translate('account.signIn.unsupported')} />;
  }
  if (!isOnline) return <Banner message={translate('account.signIn.offline')} />;

  const minHeight = providers.length * (PROVIDER_BUTTON_SIZE.height + spacing.md) - spacing.md;
  return (
    <View style={[layout.center, styles.column, { minHeight }]}>
      {isBusy ? (
        <View style={layout.row}>
          <ActivityIndicator aria-hidden color={palette.link} />
          <Text variant="bodyBold" color="textMuted">
            {translate('account.signIn.inProgress')}
          </Text>
        </View>
      ) : (
        providers.map((provider) => (
          <provider.Button
            key={provider.name}
            colorScheme={colorScheme}
            onPress={() => void runAction((signal) => signInWith(provider, signal))}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
