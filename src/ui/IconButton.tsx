import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_COLORS, type ControlVariant, DISABLED_OPACITY } from './controlColors';
import { Icon } from './Icon';
import type { ColorName } from './palettes';
import { usePalette } from './theme';
import { MIN_TOUCH_SIZE, radius } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: ControlVariant;
  iconColor?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  variant = 'inset',
  iconColor,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = CONTROL_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        background && { backgroundColor: palette[background] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={iconColor ?? foreground} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
