import { applyFavoriteEdit } from '@/core/favorites';
import {
  isNoteDiscarded,
  mergeFavorite,
  mergeFavorites,
  mergeGuestFavorite,
  mergePushedFavorite,
  mergeWrongItem,
} from '@/core/merge';
import type { WrongItem } from '@/core/wrongItems';

import { buildFavorite } from '../builders';
import mergeCases from '../fixtures/mergeCases.json';

describe('the cases shared with the server', () => {
  it.each(mergeCases.favorites)('favorites: $name', ({ winner, loser }) => {
    expect(mergeFavorite(winner, loser)).toEqual(winner);
    expect(mergeFavorite(loser, winner)).toEqual(winner);
  });

  it.each(mergeCases.wrongItems)('wrong items: $name', ({ winner, loser }) => {
    expect(mergeWrongItem(winner as WrongItem, loser as WrongItem)).toEqual(winner);
    expect(mergeWrongItem(loser as WrongItem, winner as WrongItem)).toEqual(winner);
  });
});

describe('mergeGuestFavorite', () => {
  const accountNote = buildFavorite({ note: 'account', updatedAt: 1000 });
  const guestStar = buildFavorite({ updatedAt: 5000 });
  const guestTombstone = buildFavorite({ deleted: true, updatedAt: 5000 });

  it('keeps the account’s note over a later star', () => {
    expect(mergeGuestFavorite(accountNote, guestStar)).toBe(accountNote);
  });

  it('keeps the account’s note over a later star and unstar', () => {
    expect(mergeGuestFavorite(accountNote, guestTombstone)).toBe(accountNote);
  });

  it.each([guestStar, guestTombstone])(
    'stamps a version with deleted=$deleted to lose to an older note that arrives later',
    (guest) => {
      expect(mergeFavorite(mergeGuestFavorite(undefined, guest), accountNote)).toBe(accountNote);
    },
  );

  it('takes the guest’s note when it is the later one', () => {
    const guestNote = buildFavorite({ note: 'guest', updatedAt: 5000 });

    expect(mergeGuestFavorite(accountNote, guestNote)).toBe(guestNote);
  });

  it('stamps a later star to beat the account’s tombstone', () => {
    const tombstone = buildFavorite({ deleted: true });

    expect(mergeFavorite(tombstone, mergeGuestFavorite(tombstone, guestStar)).deleted).toBe(false);
  });

  it('lets a later tombstone remove a star that has no note', () => {
    expect(mergeGuestFavorite(buildFavorite(), guestTombstone).deleted).toBe(true);
  });
});

describe('mergePushedFavorite', () => {
  const sent = buildFavorite({ note: 'first', updatedAt: 900_000 });
  const clamped = { ...sent, updatedAt: 2000 };
  const edited = applyFavoriteEdit(sent, { ...sent, note: 'second' }, 900_500);

  it('replaces the sent version with its clamped one', () => {
    expect(mergePushedFavorite(sent, clamped, sent)).toBe(clamped);
  });

  it('keeps an edit made during the request', () => {
    expect(mergePushedFavorite(edited, clamped, sent).note).toBe('second');
  });

  it('counts the clamped version as seen by an edit of the sent one', () => {
    expect(isNoteDiscarded(clamped, mergePushedFavorite(edited, clamped, sent))).toBe(false);
  });
});

describe('isNoteDiscarded', () => {
  const loser = buildFavorite({ note: 'old', updatedAt: 1000 });

  it.each([
    ['another note', true, { note: 'new' }],
    ['a tombstone', true, { deleted: true }],
    ['a star without a note', true, {}],
    ['an edit that has seen the note', false, { note: 'new', seenNoteStamps: [1000] }],
    ['the same note', false, { note: 'old' }],
    ['a continuation of the note', false, { note: 'old, and more' }],
  ])('for %s is %s', (_name, expected, overrides) => {
    expect(isNoteDiscarded(loser, buildFavorite({ updatedAt: 2000, ...overrides }))).toBe(expected);
  });
});

describe('mergeFavorites', () => {
  const earlier = buildFavorite({ note: 'earlier', updatedAt: 1000 });
  const later = buildFavorite({ note: 'later', updatedAt: 2000 });
  const mergeInto = (current, incoming) =>
    mergeFavorites(new Map([[current.idiomId, current]]), [incoming], mergeFavorite);

  it('returns the current version as discarded when it loses', () => {
    expect(mergeInto(earlier, later)).toEqual({ changed: [later], discarded: [earlier] });
  });

  it('returns the incoming version as discarded when it loses', () => {
    expect(mergeInto(later, earlier)).toEqual({ changed: [], discarded: [earlier] });
  });

  it('changes nothing when a version arrives again', () => {
    expect(mergeInto(later, { ...later })).toEqual({ changed: [], discarded: [] });
  });
});
