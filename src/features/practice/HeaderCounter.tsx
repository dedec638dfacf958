import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

interface HeaderCounterProps {
  value: string;
  /** What a screen reader says. */
  label: string;
  icon?: LucideIcon;
}

export function HeaderCounter({ value, label, icon }: HeaderCounterProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.counter}>
      {icon && <Icon icon={icon} color="highlight" size={18} isFilled />}
      <Text variant="heading" language="en" color="highlight" allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: palette.primaryDark,
  },
}));
