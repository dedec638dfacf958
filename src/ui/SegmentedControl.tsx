import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './palettes';
import { Text } from './Text';
import { usePalette } from './theme';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const ON_DARK = { thumb: 'onPrimary', selectedText: 'primaryDark', text: 'onPrimary' } as const;
// Keyed by the color of the area around the control.
const COLORS = {
  surface: { track: 'inset', thumb: 'link', selectedText: 'onLink', text: 'textMuted' },
  primary: { track: 'primaryDark', ...ON_DARK },
  primaryDark: { track: 'primary', ...ON_DARK },
} as const satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  backdrop?: keyof typeof COLORS;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  backdrop = 'surface',
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const colors = COLORS[backdrop];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette[colors.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette[colors.thumb] }]}
          >
            <Text
              variant="bodyBold"
              align="center"
              color={isSelected ? colors.selectedText : colors.text}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.button },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
  },
});
