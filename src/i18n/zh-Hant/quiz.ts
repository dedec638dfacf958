import type { quiz as source } from '../en/quiz';
import type { Translation } from '../messages';

export const quiz: Translation<typeof source> = {};
