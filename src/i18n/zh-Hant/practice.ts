import type { practice as source } from '../en/practice';
import type { Translation } from '../messages';

export const practice: Translation<typeof source> = {};
