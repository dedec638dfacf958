// The server repeats `mergeFavorite` and `mergeWrongItem`; test/fixtures/mergeCases.json checks both.
import { type Favorite, getVisibleNote } from './favorites';
import type { WrongItem } from './wrongItems';

type SortKey = readonly (number | string | boolean)[];

/** Returns the version to hold. It returns `current` itself when nothing changes. */
export type MergeRule<Item> = (current: Item | undefined, incoming: Item) => Item;

function compareSortKeys(first: SortKey, second: SortKey): number {
  for (const [index, value] of first.entries()) {
    const otherValue = second[index] ?? value;
    if (value !== otherValue) return value > otherValue ? 1 : -1;
  }
  return 0;
}

function createMergeRule<Item>(getSortKey: (record: Item) => SortKey): MergeRule<Item> {
  return (current, incoming) =>
    current && compareSortKeys(getSortKey(current), getSortKey(incoming)) >= 0 ? current : incoming;
}

export const mergeFavorite = createMergeRule<Favorite>((favorite) => [
  favorite.updatedAt,
  favorite.deleted,
  favorite.note,
  favorite.createdAt,
  favorite.seenNoteStamps.join(','),
]);

export const mergeWrongItem = createMergeRule<WrongItem>((item) => [
  item.updatedAt,
  item.cleared,
  item.missCount,
  item.streak,
  item.lastSeen,
]);

/** The rule at sign-in, under which a guest's version without a note erases no note. */
export function mergeGuestFavorite(account: Favorite | undefined, guest: Favorite): Favorite {
  const winner = mergeFavorite(account, guest);
  if (winner !== guest || getVisibleNote(guest)) return winner;
  if (account && getVisibleNote(account)) return account;
  // The lowest stamp that wins here still loses to a note that another phone has yet to send.
  return { ...guest, updatedAt: (account?.updatedAt ?? 0) + 1, seenNoteStamps: [] };
}

/** The rule for `stored`, the server's answer to a push of `sent`, whose stamp it may have clamped. */
export function mergePushedFavorite(
  current: Favorite | undefined,
  stored: Favorite,
  sent: Favorite | undefined,
): Favorite {
  if (!current || current === sent) return stored;
  if (sent?.note !== stored.note) return mergeFavorite(current, stored);
  // `current` was edited from `sent` during the request, so it has seen the note of `stored`.
  const seenNoteStamps = current.seenNoteStamps.map((stamp) =>
    stamp === sent.updatedAt ? stored.updatedAt : stamp,
  );
  return mergeFavorite({ ...current, seenNoteStamps }, stored);
}

/** True when `winner` has neither seen the note of `loser` nor begins with the same text. */
export function isNoteDiscarded(loser: Favorite, winner: Favorite): boolean {
  return (
    !getVisibleNote(winner).startsWith(getVisibleNote(loser)) &&
    !winner.seenNoteStamps.includes(loser.updatedAt)
  );
}

export interface FavoriteMerge {
  changed: Favorite[];
  /** The losing versions whose notes must be kept. */
  discarded: Favorite[];
}

export function mergeFavorites(
  currentByIdiomId: ReadonlyMap<string, Favorite>,
  incomingFavorites: readonly Favorite[],
  mergeRule: MergeRule<Favorite>,
): FavoriteMerge {
  const merge: FavoriteMerge = { changed: [], discarded: [] };
  for (const incoming of incomingFavorites) {
    const current = currentByIdiomId.get(incoming.idiomId);
    const winner = mergeRule(current, incoming);
    if (winner !== current) merge.changed.push(winner);
    for (const version of [current, incoming]) {
      if (version && isNoteDiscarded(version, winner)) merge.discarded.push(version);
    }
  }
  return merge;
}
