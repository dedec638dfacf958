import { screen, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { DICTIONARY_TERMS_URL } from '@/core/dictionaries';
import { learnDays } from '@/storage/learnDays';

import { NEGATIVE_IDIOM, POSITIVE_IDIOM } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { ENTRY, EXAMPLE_TRANSLATION, openEntry, waitForQueries } from './fixtures';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const STUDENT_MODE = { settings: { studentMode: true } };

function listLearnEvents() {
  return learnDays.listRecords().flatMap((day) => day.events);
}

describe('readings', () => {
  it('shows pinyin in the Chinese interface too', async () => {
    await openEntry({}, { settings: { uiLang: 'zh-Hant' } });

    expect(screen.getByText('gān')).toBeOnTheScreen();
  });

  it('marks only the syllable that tone sandhi changes', async () => {
    await openEntry({
      alternateReadings: [
        { kind: 'sandhi', zhuyin: 'ㄧˋ ㄍㄢ ㄦˋ ㄐㄧㄥˋ', pinyin: 'yì gān èr jìng' },
      ],
    });

    expect(screen.getByTestId('changed-syllable')).toHaveTextContent('ㄧˋyì');
  });

  it('never displays the speech text', async () => {
    await openEntry({ speechText: '一甘二淨' });

    expect(screen.queryByText(/甘/)).toBeNull();
  });

  it('keeps a Zhuyin syllable in prose on one line', async () => {
    await openEntry({ commonErrorNote: '讀ㄖㄢˇ。' });

    expect(screen.getByText('讀ㄖ\u2060ㄢ\u2060ˇ。')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  it('shows every sense with its usage', async () => {
    await openEntry({
      senses: [
        { meaning: '第一義。', usage: '第一種用法。' },
        { meaning: '第二義。', usage: '第二種用法。' },
      ],
    });

    expect(screen.getAllByText(/第.義。|第.種用法。/)).toHaveLength(4);
  });

  it('omits the sections that have no content', async () => {
    await openEntry({ examples: [] });

    const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(titles).toEqual(['Meaning', 'My note']);
  });

  it('expands a long origin story', async () => {
    const originStory = '很久以前的故事。'.repeat(40);
    await openEntry({ originStory });

    await pressButton('Read the whole story');

    expect(screen.getByText(originStory).props.numberOfLines).toBeUndefined();
  });

  it('links only the synonyms that have an entry', async () => {
    await openEntry({ synonyms: ['纖塵不染', POSITIVE_IDIOM.id] });

    expect(screen.getByText('纖塵不染')).toBeOnTheScreen();
    expect(screen.getByRole('link')).toHaveAccessibleName(POSITIVE_IDIOM.text);
  });

  it('opens the main entry of a variant', async () => {
    await openEntry({ mainEntryId: NEGATIVE_IDIOM.id });

    await pressControl('link', NEGATIVE_IDIOM.text);

    expect(await screen.findByText(NEGATIVE_IDIOM.meaning)).toBeOnTheScreen();
  });

  it('opens a cached story that used the idiom', async () => {
    await renderApp(`/idiom/${NEGATIVE_IDIOM.id}`);

    await pressControl('link', 'City adds twelve pumping stations');

    expect(await screen.findByText('The stations open by May.')).toBeOnTheScreen();
  });

  it('opens the report sheet from the flag', async () => {
    await openEntry();

    await pressButton('Report a problem');

    expect(await screen.findByRole('radio', { name: /Wrong reading/ })).toBeOnTheScreen();
  });
});

describe('sources', () => {
  it('names the dictionary and its version', async () => {
    await openEntry();

    expect(screen.getByText('教育部《成語典》 2020_20260929')).toBeOnTheScreen();
  });

  it('lists the AI-written parts', async () => {
    await openEntry({ polaritySource: 'dictionary' });

    expect(screen.getByText('Written by AI: explanation, examples')).toBeOnTheScreen();
  });

  it('says that a quebao entry takes only its reading from the ministry', async () => {
    await openEntry({ dictionary: 'quebao', dictionaryVersion: '' });

    expect(screen.getByRole('button', { name: /^Sources/ })).toHaveTextContent(
      'Reading: 教育部《成語典》Meaning and the rest: our own, written by AI',
    );
  });

  it('labels the examples of the ministry', async () => {
    await openEntry({ exampleSource: 'dictionary', examplesByLang: {} });

    expect(screen.getByText('Ministry of Education')).toBeOnTheScreen();
  });

  it.each([
    ['model', 1],
    ['dictionary', 0],
  ] as const)('gives a polarity from the %s %d AI marks', async (polaritySource, markCount) => {
    await openEntry({ polaritySource });

    expect(within(screen.getByTestId('polarity')).queryAllByText('AI')).toHaveLength(markCount);
  });

  it('opens the required credit from the label', async () => {
    await openEntry();

    await pressButton(/^Sources/);

    expect(
      await screen.findByText(
        '中華民國教育部（Ministry of Education, R.O.C.）。《成語典》（版本編號：2020_20260929）網址：http://dict.idioms.moe.edu.tw/',
      ),
    ).toBeOnTheScreen();
  });

  it('links the credit to the terms', async () => {
    await openEntry();
    await pressButton(/^Sources/);

    await pressControl('link', /Terms of use/);

    expect(openBrowserAsync).toHaveBeenCalledWith(DICTIONARY_TERMS_URL);
  });
});

describe('student mode', () => {
  it.each(['negative', 'neutral', null] as const)(
    'hides an idiom whose polarity is %s',
    async (polarity) => {
      await openEntry({ polarity }, STUDENT_MODE);

      expect(screen.getByText('Hidden in student mode')).toBeOnTheScreen();
      expect(screen.queryByText(/乾/, { includeHiddenElements: true })).toBeNull();
    },
  );

  it('shows a positive idiom', async () => {
    await openEntry({}, STUDENT_MODE);

    expect(screen.getByText(EXAMPLE_TRANSLATION)).toBeOnTheScreen();
  });

  it('omits hidden and unlabelled antonyms', async () => {
    await openEntry({ antonyms: [NEGATIVE_IDIOM.id, '烏煙瘴氣'] }, STUDENT_MODE);

    expect(screen.queryByText('Opposite idioms')).toBeNull();
  });
});

describe('progress', () => {
  it('counts an idiom that a link opened', async () => {
    await openEntry();

    expect(listLearnEvents()).toEqual([{ idiomId: ENTRY.id, source: 'detail' }]);
  });

  it('counts an idiom once when a card opens it twice', async () => {
    await renderApp();

    await pressButton('杯水車薪, Negative');
    await pressButton('Back');
    await pressButton('杯水車薪, Negative');
    await waitForQueries();

    expect(listLearnEvents()).toEqual([{ idiomId: NEGATIVE_IDIOM.id, source: 'card' }]);
  });

  it('ignores an invalid source in a link', async () => {
    await renderApp(`/idiom/${NEGATIVE_IDIOM.id}?source=newsletter`);
    await waitForQueries();

    expect(listLearnEvents()).toMatchObject([{ source: 'detail' }]);
  });

  it('does not count a hidden idiom', async () => {
    await openEntry({ polarity: 'negative' }, STUDENT_MODE);

    expect(listLearnEvents()).toEqual([]);
  });

  it('does not count an unknown idiom', async () => {
    await renderApp('/idiom/查無此語');
    await screen.findByText('Not in the dictionary');

    expect(listLearnEvents()).toEqual([]);
  });
});
