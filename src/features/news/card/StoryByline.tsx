import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSource, type Story, type Tone } from '@/core/stories';
import { openStoryMenu } from '@/features/navigation';
import { formatAge } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { useNow } from '@/ui/clock';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { openLink } from '@/ui/links';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { FACE_COLORS } from './faceColors';

export function StoryByline({ story, tone }: { story: Story; tone: Tone }): ReactNode {
  const translate = useTranslate();
  const colors = FACE_COLORS[tone];
  const source = formatSource(story);
  return (
    <View style={styles.byline}>
      <Badge tint={colors.badge} label={translate(`news.categories.${story.category}`)} />
      <View style={styles.sourceArea}>
        <Touchable
          role="link"
          label={translate('news.card.openSource', { source })}
          onPress={() => openLink(story.sourceUrl)}
          style={styles.source}
        >
          <Text
            variant="label"
            color={colors.textMuted}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={layout.shrink}
          >
            {source} · <StoryAge createdAt={story.createdAt} />
          </Text>
          <Icon icon={ArrowUpRight} color={colors.textMuted} size={14} />
        </Touchable>
      </View>
      {tone === 'negative' && (
        <IconButton
          icon={Info}
          variant="plain"
          iconColor={colors.textMuted}
          label={translate('news.negativeInfo.label')}
          onPress={() => router.navigate('/sheets/negative-info')}
        />
      )}
      <IconButton
        icon={Ellipsis}
        variant="plain"
        iconColor={colors.textMuted}
        label={translate('news.card.more')}
        onPress={() => openStoryMenu(story.id)}
      />
    </View>
  );
}

// A component of its own, so that the passing minutes re-render only this text.
function StoryAge({ createdAt }: { createdAt: number }): ReactNode {
  return formatAge(createdAt, useNow(), useLanguage()).replaceAll(' ', '\u00A0');
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  sourceArea: { flex: 1, alignItems: 'flex-start', paddingLeft: spacing.sm },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
});
