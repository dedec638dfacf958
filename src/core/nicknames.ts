import { countCodePoints } from './text';

export const MAX_NICKNAME_LENGTH = 20;

/** Returns the form of `text` that the server measures and stores. */
export function normalizeNickname(text: string): string {
  return text.normalize('NFC').trim();
}

/** Checks the length. Which characters are allowed is the server's decision. */
export function findNicknameProblem(nickname: string): 'blank' | 'tooLong' | undefined {
  if (nickname === '') return 'blank';
  return countCodePoints(nickname) > MAX_NICKNAME_LENGTH ? 'tooLong' : undefined;
}
