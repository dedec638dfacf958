import type { IdiomSummary } from '@/api/generated/types.gen';

import { getMainEntryId, isMainEntry } from '../variants';

export type IdiomList = readonly IdiomSummary[];
export type IdiomsById = ReadonlyMap<string, IdiomSummary>;

/** Caches `compute` for each list, by identity. A list must not change after it was passed. */
export function memoizeByList<Result>(
  compute: (idioms: IdiomList) => Result,
): (idioms: IdiomList) => Result {
  const results = new WeakMap<IdiomList, Result>();
  return (idioms) => {
    const result = results.get(idioms) ?? compute(idioms);
    results.set(idioms, result);
    return result;
  };
}

export const indexById = memoizeByList(
  (idioms): IdiomsById => new Map(idioms.map((idiom) => [idiom.id, idiom])),
);

/** Leaves out the variants, most of which are obscure. */
export const listMainEntries = memoizeByList((idioms): IdiomList => idioms.filter(isMainEntry));

/** True when both could answer one clue: they are the same entry, variants or synonyms. */
export function areInterchangeable(
  first: IdiomSummary,
  second: IdiomSummary,
  idiomsById: IdiomsById,
): boolean {
  return (
    getMainEntryId(first) === getMainEntryId(second) ||
    first.meaning === second.meaning ||
    hasSynonym(first, second, idiomsById) ||
    hasSynonym(second, first, idiomsById) ||
    (isRespelling(first.text, second.text) && isRespelling(second.text, first.text))
  );
}

// The dictionary often lists a synonym under only one of the two entries, or by a variant's name.
function hasSynonym(idiom: IdiomSummary, other: IdiomSummary, idiomsById: IdiomsById): boolean {
  const otherId = getMainEntryId(other);
  const inherited = idiom.mainEntryId && idiomsById.get(idiom.mainEntryId)?.synonyms;
  const synonyms = inherited ? [...idiom.synonyms, ...inherited] : idiom.synonyms;
  return synonyms.some((id) => {
    const synonym = idiomsById.get(id);
    return (synonym ? getMainEntryId(synonym) : id) === otherId;
  });
}

// The general dictionary does not link its variants, which differ by a character or by order.
function isRespelling(text: string, otherText: string): boolean {
  let missingCount = 0;
  for (const character of text) if (!otherText.includes(character)) missingCount += 1;
  return missingCount <= 1;
}
