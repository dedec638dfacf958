import {
  buildSpeechText,
  chooseVoice,
  hasDisplayName,
  normalizeRate,
  rankVoices,
  type Voice,
} from '@/core/voices';

import { buildVoice } from '../fakes/speechEngine';

function rankIds(voices: Voice[], language: 'zh-Hant' | 'en' | 'ko' = 'zh-Hant') {
  return rankVoices(voices, language).map((voice) => voice.id);
}

it.each(['zh-TW', 'zh_TW', 'cmn-TW', 'zh-Hant-TW'])(
  'ranks %s above an enhanced mainland voice',
  (tag) => {
    const mainland = { ...buildVoice('mainland', 'zh-CN'), isEnhanced: true };

    expect(rankIds([mainland, buildVoice('taiwan', tag)])).toEqual(['taiwan', 'mainland']);
  },
);

it.each(['zh-HK', 'yue-HK', 'zh-Hant-MO', 'zh-yue'])('never chooses the Cantonese %s', (tag) => {
  expect(chooseVoice([buildVoice('cantonese', tag)], 'zh-Hant', 'cantonese')).toBeUndefined();
});

it('ranks an enhanced voice above a default one', () => {
  const enhanced = { ...buildVoice('enhanced', 'zh-TW'), isEnhanced: true };

  expect(rankIds([buildVoice('default', 'zh-TW'), enhanced])).toEqual(['enhanced', 'default']);
});

it('ranks an offline voice above one that needs the network', () => {
  const remote = { ...buildVoice('cmn-tw-x-ctc-network', 'zh-TW'), isEnhanced: true };

  expect(rankIds([remote, buildVoice('cmn-tw-x-ctd-local', 'zh-TW')])[0]).toBe(
    'cmn-tw-x-ctd-local',
  );
});

it.each(['com.apple.speech.synthesis.voice.Bells', 'com.apple.eloquence.en-US.Grandpa'])(
  'ranks %s below a natural voice',
  (id) => {
    expect(rankIds([buildVoice(id, 'en-US'), buildVoice('natural', 'en-US')], 'en')[0]).toBe(
      'natural',
    );
  },
);

it('ranks equal voices the same in any input order', () => {
  const voices = [buildVoice('first', 'zh-TW'), buildVoice('second', 'zh-TW')];

  expect(rankIds([...voices].reverse())).toEqual(rankIds(voices));
});

it('does not match Konkani as Korean', () => {
  expect(rankIds([buildVoice('konkani', 'kok-IN')], 'ko')).toEqual([]);
});

describe('chooseVoice', () => {
  const voices = [
    buildVoice('taiwan', 'zh-TW'),
    buildVoice('mainland', 'zh-CN'),
    buildVoice('korean', 'ko-KR'),
  ];

  it('returns the preferred voice', () => {
    expect(chooseVoice(voices, 'zh-Hant', 'mainland')?.id).toBe('mainland');
  });

  it('falls back to the best voice when the preferred one was uninstalled', () => {
    expect(chooseVoice(voices, 'zh-Hant', 'uninstalled')?.id).toBe('taiwan');
  });

  it('ignores a preferred voice of another language', () => {
    expect(chooseVoice(voices, 'ko', 'taiwan')?.id).toBe('korean');
  });
});

it.each([
  ['Mei-Jia', true],
  ['美佳', true],
  ['cmn-tw-x-ctc-local', false],
  ['zh-TW-language', false],
])('decides that hasDisplayName of %s is %s', (name, expected) => {
  expect(hasDisplayName(buildVoice(name, 'zh-TW'))).toBe(expected);
});

it.each([
  [0.699999988, 0.7],
  [0.4, 0.5],
  [1.6, 1.5],
])('normalizes the rate %d to %d', (rate, expected) => {
  expect(normalizeRate(rate)).toBe(expected);
});

it('respells the idiom inside a sentence', () => {
  const idiom = { text: '一暴十寒', speechText: '一曝十寒' };

  expect(buildSpeechText('練琴不能一暴十寒。', idiom)).toBe('練琴不能一曝十寒。');
});
