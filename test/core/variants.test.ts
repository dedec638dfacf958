import { listMainEntries } from '@/core/quiz/idiomRelations';

import { buildIdiom, POSITIVE_IDIOM } from '../builders';

it.each([{ mainEntryId: '未雨綢繆' }, { otherMainEntryIds: ['未雨綢繆'] }])(
  'treats an idiom with %j as a variant',
  (link) => {
    const variant = buildIdiom({ text: '綢繆未雨', ...link });

    expect(listMainEntries([POSITIVE_IDIOM, variant])).toEqual([POSITIVE_IDIOM]);
  },
);
