import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A card with a small title. */
export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <Card>
      <View style={[layout.wrappingRow, styles.titleRow]}>
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
});
