import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { ColorName } from './palettes';
import { Text } from './Text';
import { usePalette } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';

export const TINTS = {
  primary: { background: 'primarySurface', foreground: 'link' },
  neutral: { background: 'inset', foreground: 'textMuted' },
  positive: { background: 'positiveSurface', foreground: 'positiveText' },
  negative: { background: 'negativeInset', foreground: 'negativeTextMuted' },
  correct: { background: 'correctSurface', foreground: 'correctText' },
  incorrect: { background: 'incorrectSurface', foreground: 'incorrectText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tint = keyof typeof TINTS;

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export function Badge({ label, tint = 'primary', icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
