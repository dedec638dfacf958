import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** `error` replaces `label`, since the keyboard leaves no room for a second line. */
export function FieldLabel({ label, error }: { label: string; error: string | null }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.label}>
      {error !== null && <Icon icon={CircleAlert} color="incorrectText" size={16} />}
      <Text
        variant="label"
        color={error === null ? 'textMuted' : 'incorrectText'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={layout.shrink}
      >
        {error ?? label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
