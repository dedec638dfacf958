import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSource, findSide } from '@/core/stories';
import { openStory } from '@/features/navigation';
import { useStories } from '@/features/news/storiesQuery';
import { formatDay } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { IdiomSentence } from '@/ui/idioms/IdiomSentence';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { SourceBadge } from '../SourceBadge';

/** The cached stories that were told with the idiom. */
export function StoriesSection({ idiomId }: { idiomId: string }): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const usages = (useStories() ?? []).flatMap((story) => {
    const side = findSide(story, idiomId);
    return side ? { story, side } : [];
  });
  if (usages.length === 0) return null;
  return (
    <Section title={translate('idiom.stories')} accessory={<SourceBadge source="model" />}>
      {usages.map(({ story, side }) => (
        <Touchable
          key={story.id}
          role="link"
          label={story.headline.text}
          accessibilityHint={side.text}
          onPress={() => openStory(story.id)}
          style={styles.story}
        >
          <SpeechBubble background="inset">
            <IdiomSentence sentence={side.text} idiomText={side.idiom.text} />
          </SpeechBubble>
          <View style={layout.row}>
            <View style={layout.fill}>
              <Text variant="bodyBold" language={story.headline.language}>
                {story.headline.text}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatSource(story)} · {formatDay(story.date, language)}
              </Text>
            </View>
            <Icon icon={ChevronRight} color="textMuted" size={20} />
          </View>
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  story: { gap: spacing.sm },
});
