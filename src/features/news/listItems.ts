import type { Story } from '@/core/stories';

const STORIES_PER_AD = 4;

export type NewsListItem =
  | { type: 'day'; key: string; date: string }
  | { type: 'story'; key: string; story: Story }
  | { type: 'ad'; key: string };

/** Interleaves ads, and headings for the days before `today`. Taipei's date can be after it. */
export function buildListItems(stories: readonly Story[], today: string): NewsListItem[] {
  return stories.flatMap((story, index) => {
    const items: NewsListItem[] = [];
    if (index > 0 && index % STORIES_PER_AD === 0) items.push({ type: 'ad', key: `ad-${index}` });
    if (story.date < today && story.date !== stories[index - 1]?.date) {
      items.push({ type: 'day', key: story.date, date: story.date });
    }
    return [...items, { type: 'story', key: story.id, story }];
  });
}
