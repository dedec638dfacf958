import type { park as source } from '../en/park';
import type { Translation } from '../messages';

export const park: Translation<typeof source> = {};
