import { formatCreditLine } from '@/core/dictionaries';
import { applySummary, listAttributions } from '@/core/idiomEntries';

import { buildIdiom } from '../builders';

describe('applySummary', () => {
  it('takes a corrected reading from the summary', () => {
    const detail = buildIdiom({ pinyin: 'wèi yǔ chóu miù' });

    expect(applySummary(detail, buildIdiom()).pinyin).toBe('wèi yǔ chóu móu');
  });

  it('does not credit our own senses to the dictionary of the summary', () => {
    const detail = buildIdiom({ dictionary: 'quebao' });

    expect(applySummary(detail, buildIdiom()).dictionary).toBe('quebao');
  });

  it('drops the source of a polarity that has changed', () => {
    const detail = buildIdiom({ polarity: 'neutral', polaritySource: 'dictionary' });

    expect(applySummary(detail, buildIdiom())).toMatchObject({
      polarity: 'positive',
      polaritySource: null,
    });
  });

  it('keeps the translations that the summary lacks', () => {
    const detail = buildIdiom({ meaningByLang: { ko: '미리 대비하다.' } });

    expect(applySummary(detail, buildIdiom()).meaningByLang.ko).toBe('미리 대비하다.');
  });
});

describe('listAttributions', () => {
  it('credits only the reading of a quebao entry to the dictionary', () => {
    const entry = buildIdiom({ dictionary: 'quebao', originStory: '從前。', examples: ['例句。'] });

    const credited = listAttributions(entry, 'en').filter(({ source }) => source === 'dictionary');

    expect(credited).toEqual([{ part: 'reading', source: 'dictionary' }]);
  });

  it('omits the parts that are not on screen', () => {
    const attributions = listAttributions(buildIdiom({ polarity: null }), 'zh-Hant');

    expect(attributions.map(({ part }) => part)).toEqual(['reading', 'meaning']);
  });
});

describe('formatCreditLine', () => {
  it('gives the concise dictionary its own title and address', () => {
    expect(formatCreditLine('concised', '2014_20251229')).toBe(
      '中華民國教育部（Ministry of Education, R.O.C.）。《國語辭典簡編本》（版本編號：2014_20251229）網址：http://dict.concised.moe.edu.tw/',
    );
  });

  it.each([undefined, ''])('omits the version %p', (version) => {
    expect(formatCreditLine('idioms', version)).toContain('《成語典》網址');
  });
});
