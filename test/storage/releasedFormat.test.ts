// The fixture is what release 1.0.0 stores. It never changes: a new format migrates it.
import { crosswordBoards } from '@/storage/crosswordBoards';
import { discardedNotes } from '@/storage/discardedNotes';
import { favorites } from '@/storage/favorites';
import { learnDays } from '@/storage/learnDays';
import { noteDrafts } from '@/storage/noteDrafts';
import { loadOwner } from '@/storage/ownerSwitch';
import { quizAttempts } from '@/storage/quizAttempts';
import { reports } from '@/storage/reports';
import { loadSettings, useSettings } from '@/storage/settings';
import { syncStates } from '@/storage/syncStates';
import { queuedWrites } from '@/storage/writeQueue';
import { wrongItems } from '@/storage/wrongItems';

import { fakeAsyncStorage } from '../fakes/asyncStorage';
import fixture from '../fixtures/storageFormat1.json';

const COLLECTIONS = {
  crosswordBoards,
  discardedNotes,
  favorites,
  learnDays,
  noteDrafts,
  queuedWrites,
  quizAttempts,
  reports,
  syncStates,
  wrongItems,
};

function listFixtureData(keyPrefix: string) {
  return Object.entries(fixture).flatMap(([key, row]) =>
    key.startsWith(keyPrefix) ? row.data : [],
  );
}

beforeEach(async () => {
  await fakeAsyncStorage.multiSet(
    Object.entries(fixture).map(([key, row]) => [key, JSON.stringify(row)]),
  );
  await Promise.all([loadSettings(), loadOwner()]);
});

it('opens every setting of format 1', () => {
  expect(useSettings.getState()).toMatchObject(Object.assign({}, ...listFixtureData('settings/')));
});

it.each(Object.keys(COLLECTIONS))('opens the %s of format 1 whole', (name) => {
  const expected = listFixtureData(`records/account-1/${name}/`);

  expect(expected).not.toEqual([]);
  expect(COLLECTIONS[name].listRecords()).toMatchObject(expected);
});
