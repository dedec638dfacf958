import { localizeText, matchLanguage } from '@/core/languages';

it.each([
  [['zh-Hans-CN'], 'zh-Hant'],
  [['fr-FR', 'ko-KR', 'en-US'], 'ko'],
  [['fr-FR'], 'en'],
])('starts a phone set to %j in %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});

it('falls back to the cached translation after a language change', () => {
  expect(localizeText('標題', { en: 'Headline' }, 'ko')).toEqual({
    text: 'Headline',
    language: 'en',
  });
});

it('falls back to Chinese when there is no translation', () => {
  expect(localizeText('標題', {}, 'ko')).toEqual({ text: '標題', language: 'zh-Hant' });
});
