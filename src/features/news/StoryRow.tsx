import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { listSides, type Story } from '@/core/stories';
import { openStory, openStoryMenu } from '@/features/navigation';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { IdiomChip } from './card/IdiomChip';
import { StoryByline } from './card/StoryByline';
import { StoryMarks } from './card/StoryMarks';
import { useMenuAction } from './card/useMenuAction';

export const StoryRow = memo(function StoryRow({ story }: { story: Story }): ReactNode {
  const menuAction = useMenuAction(story.id);
  const pressHandlers = {
    onPress: () => openStory(story.id),
    onLongPress: () => openStoryMenu(story.id),
  };
  return (
    <Pressable testID="story-row" accessible={false} tabIndex={-1} {...pressHandlers}>
      <Card style={styles.row}>
        <View>
          <StoryByline story={story} tone="positive" />
          <Touchable label={story.headline.text} {...pressHandlers} {...menuAction}>
            <Text variant="heading" language={story.headline.language}>
              {story.headline.text}
            </Text>
          </Touchable>
        </View>
        <View style={layout.wrappingRow}>
          {listSides(story).map((side) => (
            <IdiomChip key={side.tone} side={side} faceTone="positive" storyId={story.id} />
          ))}
        </View>
        <StoryMarks story={story} color="textMuted" />
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
