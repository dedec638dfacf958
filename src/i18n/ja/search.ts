import type { search as source } from '../en/search';
import type { Translation } from '../messages';

export const search: Translation<typeof source> = {};
