import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { radius, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
}

/** An amber notice; by default, that the phone is offline. */
export function Banner({ message, icon = CloudOff }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[layout.row, styles.banner]}>
      <Icon icon={icon} color="incorrectText" size={18} />
      <Text variant="label" color="incorrectText" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  banner: {
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: palette.incorrectSurface,
  },
}));
