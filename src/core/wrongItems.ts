import { getNextStamp } from './dates';

export const STREAK_TO_CLEAR = 2;
const WRONG_ITEM_KINDS = ['quiz', 'crossword'] as const;

export interface WrongItem {
  kind: (typeof WRONG_ITEM_KINDS)[number];
  /** The idiom's id. */
  refId: string;
  missCount: number;
  streak: number;
  lastSeen: number;
  cleared: boolean;
  updatedAt: number;
}

export type WrongItemIdentity = Pick<WrongItem, 'kind' | 'refId'>;

export function getWrongItemKey({ kind, refId }: WrongItemIdentity): string {
  return `${kind}:${refId}`;
}

export function applyMiss(
  previous: WrongItem | undefined,
  { kind, refId }: WrongItemIdentity,
  now: number,
): WrongItem {
  return {
    kind,
    refId,
    missCount: (previous?.missCount ?? 0) + 1,
    streak: 0,
    cleared: false,
    lastSeen: now,
    updatedAt: getNextStamp(previous, now),
  };
}

export function applyCorrectReview(item: WrongItem, now: number): WrongItem {
  const streak = Math.min(item.streak + 1, STREAK_TO_CLEAR);
  const cleared = streak === STREAK_TO_CLEAR;
  return { ...item, streak, cleared, lastSeen: now, updatedAt: getNextStamp(item, now) };
}

type WrongItemsByKey = ReadonlyMap<string, WrongItem>;

export function listUnclearedItems(items: WrongItemsByKey, refId: string): WrongItem[] {
  return WRONG_ITEM_KINDS.flatMap(
    (kind) => items.get(getWrongItemKey({ kind, refId })) ?? [],
  ).filter(({ cleared }) => !cleared);
}

/** The streak of the idiom's item that is furthest from being cleared. */
export function getIdiomStreak(items: WrongItemsByKey, idiomId: string): number {
  return Math.min(
    STREAK_TO_CLEAR,
    ...listUnclearedItems(items, idiomId).map(({ streak }) => streak),
  );
}
