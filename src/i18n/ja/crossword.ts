import type { crossword as source } from '../en/crossword';
import type { Translation } from '../messages';

export const crossword: Translation<typeof source> = {};
