import type { Polarity } from '@/api/generated/types.gen';

/** The one rule of student mode for idioms: neutral and unlabelled ones are hidden too. */
export function isIdiomVisible(
  idiom: { polarity: Polarity | null } | undefined,
  studentMode: boolean,
): boolean {
  return !studentMode || idiom?.polarity === 'positive';
}
