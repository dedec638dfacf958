import { findNicknameProblem, normalizeNickname } from '@/core/nicknames';

it.each([
  ['only spaces', ' \u3000', 'blank'],
  ['21 characters', '鵲'.repeat(21), 'tooLong'],
  ['20 characters outside the BMP', '🐦'.repeat(20), undefined],
  ['20 decomposed Hangul syllables', '한'.normalize('NFD').repeat(20), undefined],
])('measures a nickname of %s as the server does', (_name, text, expected) => {
  expect(findNicknameProblem(normalizeNickname(text))).toBe(expected);
});
