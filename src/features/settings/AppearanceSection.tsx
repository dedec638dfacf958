import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { THEME_COLORS, THEME_MODES, updateSettings, useSettings } from '@/storage/settings';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { buildPalette, type ThemeColor } from '@/ui/palettes';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function AppearanceSection(): ReactNode {
  const translate = useTranslate();
  const selectedMode = useSettings((settings) => settings.themeMode);
  return (
    <Section title={translate('settings.appearance')}>
      <SegmentedControl
        label={translate('settings.appearance')}
        options={THEME_MODES.map((value) => ({
          value,
          label: translate(`settings.themeModes.${value}`),
        }))}
        value={selectedMode}
        onChange={(themeMode) => updateSettings({ themeMode })}
      />
      <View role="radiogroup" aria-label={translate('settings.themeColor')} style={layout.row}>
        {THEME_COLORS.map((themeColor) => (
          <ColorOption key={themeColor} themeColor={themeColor} />
        ))}
      </View>
    </Section>
  );
}

function ColorOption({ themeColor }: { themeColor: ThemeColor }): ReactNode {
  const label = useTranslate()(`settings.themeColors.${themeColor}`);
  const isSelected = useSettings((settings) => settings.themeColor === themeColor);
  const backgroundColor = buildPalette(themeColor, 'light').primary;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => updateSettings({ themeColor })}
      style={styles.option}
    >
      <View style={[layout.center, styles.swatch, { backgroundColor }]}>
        {isSelected && <Icon icon={Check} color="highlight" size={26} />}
      </View>
      <Text
        variant="label"
        color={isSelected ? 'link' : 'textMuted'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.xxxl, height: spacing.xxxl, borderRadius: radius.round },
});
