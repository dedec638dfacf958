import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { catalogQuery } from '@/features/catalog/catalogQuery';
import { Screen } from '@/ui/Screen';

import { CategoryBar, type CategoryFilter } from './CategoryBar';
import { NewsHeader } from './NewsHeader';
import { NoStories, StoriesPlaceholder } from './NewsStates';
import { useStories } from './storiesQuery';
import { StoryList } from './StoryList';

export function NewsScreen(): ReactNode {
  const stories = useStories();
  const [category, setCategory] = useState<CategoryFilter>('all');
  // The catalog is large, so its download waits until the stories are on screen.
  useQuery({ ...catalogQuery, enabled: stories !== undefined, notifyOnChangeProps: [] });

  const matches = stories?.filter((story) => category === 'all' || story.category === category);
  return (
    <Screen>
      <NewsHeader />
      {matches === undefined ? (
        <StoriesPlaceholder />
      ) : (
        <>
          <CategoryBar category={category} onChange={setCategory} />
          {matches.length > 0 ? (
            <StoryList key={category} stories={matches} />
          ) : (
            <NoStories onShowAll={category === 'all' ? undefined : () => setCategory('all')} />
          )}
        </>
      )}
    </Screen>
  );
}
