import type { review as source } from '../en/review';
import type { Translation } from '../messages';

export const review: Translation<typeof source> = {};
