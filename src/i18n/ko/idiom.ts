import type { idiom as source } from '../en/idiom';
import type { Translation } from '../messages';

export const idiom: Translation<typeof source> = {};
