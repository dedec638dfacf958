import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { formatDay } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Screen, ScreenBody } from '@/ui/Screen';

import { StoryCard } from './card/StoryCard';
import { MissingStory } from './NewsStates';
import { useStory } from './storiesQuery';

export function StoryScreen(): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const story = useStory(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <Header
        hasBackButton
        title={story ? formatDay(story.date, language) : translate('common.tabs.news')}
      />
      {story ? (
        <ScreenBody>
          <StoryCard story={story} />
        </ScreenBody>
      ) : (
        <MissingStory />
      )}
    </Screen>
  );
}
