import type { IdiomSummary } from '@/api/generated/types.gen';

/** A variant with a meaning of its own has no `mainEntryId`, only `otherMainEntryIds`. */
export function getMainEntryId(idiom: IdiomSummary): string {
  return idiom.mainEntryId ?? idiom.otherMainEntryIds[0] ?? idiom.id;
}

export function isMainEntry(idiom: IdiomSummary): boolean {
  return getMainEntryId(idiom) === idiom.id;
}
