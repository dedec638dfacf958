import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { spacing } from '@/ui/tokens';

export function HiddenCountNote({ count }: { count: number }): ReactNode {
  const translate = useTranslate();
  if (count === 0) return null;
  return (
    <View style={styles.note}>
      <Badge icon={GraduationCap} label={translate('search.hiddenCount', { count })} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
