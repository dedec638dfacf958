import type { IdiomDetail } from '@/api/generated/types.gen';

export const BUNDLED_IDIOMS: ReadonlyMap<string, IdiomDetail> = new Map();
