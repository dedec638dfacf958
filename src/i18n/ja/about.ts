import type { about as source } from '../en/about';
import type { Translation } from '../messages';

export const about: Translation<typeof source> = {};
