import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/stories';
import { useTranslate } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import type { ColorName } from '@/ui/palettes';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** Says that the text is AI-written, and whether a moderator corrected it. */
export function StoryMarks({ story, color }: { story: Story; color: ColorName }): ReactNode {
  const translate = useTranslate();
  return (
    <View style={[layout.wrappingRow, styles.marks]}>
      <View style={styles.aiMark}>
        <Icon icon={Sparkles} color={color} size={13} />
        <Text variant="caption" color={color} style={layout.shrink}>
          {translate('news.card.aiMark')}
        </Text>
      </View>
      {story.status === 'corrected' && (
        <Badge tint="correct" icon={BadgeCheck} label={translate('news.card.corrected')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { maxWidth: '100%' },
  aiMark: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
