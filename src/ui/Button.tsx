import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_COLORS, type ControlVariant, DISABLED_OPACITY } from './controlColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { BUTTON_HEIGHT, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ControlVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  variant = 'accent',
  size = 'regular',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = CONTROL_COLORS[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: palette[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} />}
      <Text
        variant={size === 'regular' ? 'heading' : 'bodyBold'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: BUTTON_HEIGHT, borderRadius: radius.button },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.chip },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
