import { memo, type ReactNode, useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';

import type { Story } from '@/core/stories';
import { openStoryMenu } from '@/features/navigation';
import { stopSpeech } from '@/features/speech/playback';
import { useServices } from '@/services/Services';

import { CardFace } from './CardFace';
import { FlipView } from './FlipView';

export const StoryCard = memo(function StoryCard({ story }: { story: Story }): ReactNode {
  const { speechEngine } = useServices();
  const [isFlipped, setIsFlipped] = useState(false);
  const { positive, negative } = story;

  function flipCard(): void {
    if (!negative) return;
    // The stop button of whatever is playing may be on the face that turns away.
    stopSpeech(speechEngine);
    setIsFlipped(!isFlipped);
    AccessibilityInfo.announceForAccessibility((isFlipped ? positive : negative).text);
  }

  // Screen readers use the buttons on each face, which an accessible parent would hide.
  return (
    <Pressable
      testID="story-card"
      accessible={false}
      tabIndex={-1}
      onPress={flipCard}
      onLongPress={() => openStoryMenu(story.id)}
    >
      {negative ? (
        <FlipView
          isFlipped={isFlipped}
          front={<CardFace story={story} side={positive} otherSide={negative} onFlip={flipCard} />}
          back={<CardFace story={story} side={negative} otherSide={positive} onFlip={flipCard} />}
        />
      ) : (
        <CardFace story={story} side={positive} otherSide={null} onFlip={flipCard} />
      )}
    </Pressable>
  );
});
