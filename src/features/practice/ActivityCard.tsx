import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type Tint } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { useIsShortScreen } from './useIsShortScreen';

/** Keeps the description smaller than the title, whose scale is limited by its longest word. */
const MAX_DESCRIPTION_FONT_SCALE = 1.6;

export interface ActivityStatus {
  label: string;
  tint: Tint;
}

interface ActivityCardProps {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  description: string;
  /** Null while it is loading. */
  status: ActivityStatus | null;
  onPress: () => void;
  /** Further actions, under the main one. */
  children?: ReactNode;
}

export function ActivityCard({
  icon,
  tint,
  title,
  description,
  status,
  onPress,
  children,
}: ActivityCardProps): ReactNode {
  const iconSize = useIsShortScreen() ? 48 : 66;
  return (
    <Card style={styles.card}>
      <Touchable
        label={status ? `${title}, ${status.label}` : title}
        accessibilityHint={description}
        onPress={onPress}
        style={styles.action}
      >
        <IconTile icon={icon} tint={tint} size={iconSize} />
        <View style={styles.text}>
          <Text variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {title}
          </Text>
          <Text
            color="textMuted"
            maxFontSizeMultiplier={MAX_DESCRIPTION_FONT_SCALE}
            style={styles.description}
          >
            {description}
          </Text>
          {status ? (
            <Badge {...status} />
          ) : (
            <Skeleton>
              <SkeletonBlock height={24} width={96} />
            </Skeleton>
          )}
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1, alignItems: 'flex-start' },
  description: { marginBottom: spacing.sm },
});
