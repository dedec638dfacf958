import type { IdiomSummary } from '@/api/generated/types.gen';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';

/** Keeps the Park's idioms visible to students until the server has labelled them. */
export function applyBundledPolarity<Idiom extends IdiomSummary>(idiom: Idiom): Idiom {
  const bundled = BUNDLED_IDIOMS.get(idiom.id);
  if (!bundled || idiom.polarity !== null) return idiom;
  return { ...idiom, polarity: bundled.polarity, polaritySource: bundled.polaritySource };
}
