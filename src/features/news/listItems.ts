import type { Story } from '@/core/stories';

const STORIES_PER_AD = 4;

export type NewsListItem =
  | { type: 'day'; key: string; date: string }
  | { type: 'story'; key: string; story: Story }
  | { type: 'ad'; key: string };

/** Interleaves ads and day headings. The newest day needs none unless it is before `today`. */
export function buildListItems(stories: readonly Story[], today: string): NewsListItem[] {
  return stories.flatMap((story, index) => {
    const items: NewsListItem[] = [];
    if (index > 0 && index % STORIES_PER_AD === 0) items.push({ type: 'ad', key: `ad-${index}` });
    if (story.date < (stories[index - 1]?.date ?? today)) {
      items.push({ type: 'day', key: story.date, date: story.date });
    }
    return [...items, { type: 'story', key: story.id, story }];
  });
}
