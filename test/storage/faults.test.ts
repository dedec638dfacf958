import { writeCache } from '@/storage/cache';
import { editFavorite, favorites } from '@/storage/favorites';
import { learnDays, recordLearnEvent } from '@/storage/learnDays';
import { getOwnerId } from '@/storage/owner';
import { loadOwner } from '@/storage/ownerSwitch';
import { useStorageProblem } from '@/storage/problems';
import { flushRows } from '@/storage/rowWriter';
import { loadSettings, updateSettings, useSettings } from '@/storage/settings';

import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { resetProcessState } from '../processState';

function saveNote(idiomId: string, note: string) {
  return editFavorite({ idiomId, note, deleted: false });
}

function getFavoriteKey(idiomId: string) {
  return `records/${getOwnerId()}/favorites/${idiomId}`;
}

function listNotes() {
  return favorites.listRecords().map((favorite) => favorite.note);
}

async function reloadStorage() {
  await resetProcessState();
  await Promise.all([loadSettings(), loadOwner()]);
}

beforeEach(async () => {
  await reloadStorage();
  await saveNote('未雨綢繆', 'first');
  await saveNote('杯水車薪', 'second');
});

describe('a corrupt row', () => {
  beforeEach(async () => {
    fakeAsyncStorage.rows.set(getFavoriteKey('未雨綢繆'), '{"version":1,"data":{"note":"fir');
    await reloadStorage();
  });

  it('leaves the other records intact', () => {
    expect(listNotes()).toEqual(['second']);
  });

  it('is reported', () => {
    expect(useStorageProblem.getState().kind).toBe('readFailed');
  });

  it('is preserved when its record is written again', async () => {
    await saveNote('未雨綢繆', 'new');

    expect([...fakeAsyncStorage.rows.values()]).toContain('{"version":1,"data":{"note":"fir');
  });
});

it('finds the guest’s records when the owner row is corrupt', async () => {
  fakeAsyncStorage.rows.set('owner', '???');

  await reloadStorage();

  expect(listNotes()).toEqual(['first', 'second']);
});

it('keeps student mode on when another setting is corrupt', async () => {
  await updateSettings({ studentMode: true });
  fakeAsyncStorage.rows.set('settings/rate', '{"version":1,"data":{"rate":"fast"}}');

  await reloadStorage();

  expect(useSettings.getState()).toMatchObject({ studentMode: true, rate: 1 });
});

it('turns student mode on when its own row is corrupt', async () => {
  fakeAsyncStorage.rows.set('settings/studentMode', '???');

  await reloadStorage();

  expect(useSettings.getState().studentMode).toBe(true);
});

it('never writes over a key that failed to read', async () => {
  fakeAsyncStorage.unreadableKeys.add(getFavoriteKey('未雨綢繆'));
  await reloadStorage();

  await saveNote('未雨綢繆', 'new');

  expect(fakeAsyncStorage.rows.get(getFavoriteKey('未雨綢繆'))).toContain('first');
});

it('never writes over a row of a later format', async () => {
  fakeAsyncStorage.rows.set(getFavoriteKey('未雨綢繆'), '{"version":2,"data":{}}');
  await reloadStorage();

  await saveNote('未雨綢繆', 'new');

  expect(fakeAsyncStorage.rows.get(getFavoriteKey('未雨綢繆'))).toBe('{"version":2,"data":{}}');
});

describe('full storage', () => {
  it('evicts caches to make room for the user’s write', async () => {
    await writeCache({ stories: 'x'.repeat(5000) });
    fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedBytes();

    expect(await saveNote('眾志成城', 'third')).toBe(true);
  });

  it('reports a write that does not fit', async () => {
    fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedBytes();

    await saveNote('眾志成城', 'third');

    expect(useStorageProblem.getState().kind).toBe('writeFailed');
  });

  it('saves the failed write once there is room', async () => {
    fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedBytes();
    await saveNote('眾志成城', 'third');

    fakeAsyncStorage.capacityBytes = Infinity;
    await flushRows();
    await reloadStorage();

    expect(listNotes()).toContain('third');
  });
});

it('keeps the previous note when the app is killed during a write', async () => {
  fakeAsyncStorage.remainingWriteCount = 0;
  await saveNote('未雨綢繆', 'edited');

  fakeAsyncStorage.remainingWriteCount = Infinity;
  await reloadStorage();

  expect(listNotes()).toEqual(['first', 'second']);
});

it('writes one row for a learn event, whatever the length of the history', async () => {
  const events = [{ idiomId: '杯水車薪', source: 'quiz' as const }];
  await learnDays.putRecords(['2020-01-01', '2020-01-02'].map((date) => ({ date, events })));
  const multiSet = jest.spyOn(fakeAsyncStorage, 'multiSet');

  recordLearnEvent({ idiomId: '未雨綢繆', source: 'detail' });
  await flushRows();

  expect(multiSet.mock.calls.flatMap(([rows]) => rows)).toHaveLength(1);
});
