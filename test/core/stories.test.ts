import { listTodayStories, listVisibleStories } from '@/core/stories';
import { isIdiomVisible } from '@/core/studentFilter';

import { buildIdiom, buildNewsStory, NEGATIVE_IDIOM, POSITIVE_IDIOM } from '../builders';

const STUDENT = { language: 'en', studentMode: true } as const;
const idioms = [POSITIVE_IDIOM, NEGATIVE_IDIOM];

it.each(['negative', 'neutral', null] as const)(
  'hides an idiom with polarity %s from students',
  (polarity) => {
    expect(isIdiomVisible({ polarity }, true)).toBe(false);
  },
);

it('hides a sensitive story from students', () => {
  expect(
    listVisibleStories({ idioms, stories: [buildNewsStory({ sensitive: true })] }, STUDENT),
  ).toEqual([]);
});

it('leaves no trace of the negative side in a student’s story', () => {
  const [story] = listVisibleStories({ idioms, stories: [buildNewsStory()] }, STUDENT);

  expect(JSON.stringify(story)).not.toMatch(/杯水車薪|far too little/);
});

it('hides a story from students when its positive idiom was relabelled', () => {
  const feed = { idioms: [buildIdiom({ polarity: 'neutral' })], stories: [buildNewsStory()] };

  expect(listVisibleStories(feed, STUDENT)).toEqual([]);
});

it('takes today’s stories from the newest date', () => {
  const stories = [
    buildNewsStory({ id: 'new' }),
    buildNewsStory({ id: 'old', date: '2027-01-08' }),
  ];

  expect(listTodayStories(listVisibleStories({ idioms, stories }, STUDENT))).toMatchObject([
    { id: 'new' },
  ]);
});
