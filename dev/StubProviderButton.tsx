// Imitations of the providers' native buttons, which supply their own labels and colors.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Provider } from '@/api/generated/types.gen';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { PROVIDER_BUTTON_SIZE, type ProviderButtonProps } from '@/services/identityProvider';
import { Touchable } from '@/ui/Touchable';

const LABELS = {
  en: 'Sign in with %',
  'zh-Hant': '使用 % 登入',
  ko: '%로 로그인',
  ja: '%でサインイン',
};
const COLORS = {
  apple: {
    light: { backgroundColor: '#000000', borderColor: '#000000', color: '#FFFFFF' },
    dark: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', color: '#000000' },
  },
  google: {
    light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
    dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
  },
};

function GoogleMark(): ReactNode {
  return (
    <G fill="none" strokeWidth={4}>
      <Path stroke="#EA4335" d="M17.7 5.7A8.5 8.5 0 0 0 4.4 8.2" />
      <Path stroke="#FBBC05" d="M4.4 8.2a8.5 8.5 0 0 0 0 7.6" />
      <Path stroke="#34A853" d="M4.4 15.8a8.5 8.5 0 0 0 13.1 2.7" />
      <Path stroke="#4285F4" d="M17.5 18.5a8.5 8.5 0 0 0 3-6.3H12" />
    </G>
  );
}

function AppleMark({ color }: { color: string }): ReactNode {
  return (
    <Path
      fill={color}
      d="M12 7C8 4.5 3 6.5 3 12.5 3 17 6 22.5 8.5 22.5c1.5 0 2-.8 3.5-.8s2 .8 3.5.8c2 0 4-3 5-5.5-3.5-1.5-4-6.5-.5-8.8C18 5.3 15 5.6 12 7Zm0-1.5C11.8 3 13.8 1 16.2.8c.2 2.5-1.7 4.7-4.2 4.7Z"
    />
  );
}

export function StubProviderButton({
  name,
  colorScheme,
  onPress,
}: ProviderButtonProps & { name: Provider }): ReactNode {
  const translate = useTranslate();
  const label = LABELS[useLanguage()].replace('%', translate(`account.providers.${name}`));
  const { color, ...frameColors } = COLORS[name][colorScheme];
  return (
    <Touchable label={label} style={[styles.button, frameColors]} onPress={onPress}>
      <Svg width={20} height={20} viewBox="0 0 24 24">
        {name === 'google' ? <GoogleMark /> : <AppleMark color={color} />}
      </Svg>
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...PROVIDER_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: 4,
  },
  label: { fontSize: 17, fontWeight: '600' },
});
