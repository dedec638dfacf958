import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface RowContent {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  description?: string;
}

/** A row whose control, such as a switch, is its child. */
export function ListRow({
  icon,
  tint,
  title,
  description,
  children,
}: RowContent & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tint={tint} />
      <View style={layout.fill}>
        <Text variant="bodyBold">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow({
  value,
  onPress,
  ...content
}: RowContent & { value?: string; onPress: () => void }): ReactNode {
  const label = [content.title, value, content.description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress}>
      <ListRow {...content}>
        {value !== undefined && (
          <Text variant="label" color="textMuted" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: spacing.xxxl },
  value: { maxWidth: '40%' },
});
