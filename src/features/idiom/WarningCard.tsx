import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface WarningCardProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function WarningCard({ icon, title, children }: WarningCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Icon icon={icon} color="incorrectText" size={18} />
        <Text role="heading" variant="bodyBold" color="incorrectText" style={layout.fill}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: spacing.sm, backgroundColor: palette.incorrectSurface },
}));
