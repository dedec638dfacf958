import type { Story } from '@/core/stories';
import { buildListItems } from '@/features/news/listItems';

function listItemTypes(dates: string[]) {
  const stories = dates.map((date, index) => ({ id: `story-${index}`, date }) as Story);
  return buildListItems(stories, '2027-01-09').map((item) => item.type);
}

it('puts one heading before each earlier day', () => {
  const dates = ['2027-01-09', '2027-01-08', '2027-01-08'];

  expect(listItemTypes(dates)).toEqual(['story', 'day', 'story', 'story']);
});

it('gives no heading to a date that is still tomorrow on the phone', () => {
  expect(listItemTypes(['2027-01-10', '2027-01-09'])).toEqual(['story', 'day', 'story']);
});
