import type { share as source } from '../en/share';
import type { Translation } from '../messages';

export const share: Translation<typeof source> = {};
