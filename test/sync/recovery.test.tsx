import { noteDrafts } from '@/storage/noteDrafts';

import {
  expireSession,
  IDIOM_ID,
  listNotes,
  saveNote,
  signIn,
  waitForSync,
} from '../account/steps';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { renderApp, restartApp } from '../renderApp';
import { server } from '../server/server';

function listPushedNotes() {
  return server
    .listRequests('POST /sync')
    .flatMap(({ body }) => body.favorites.map(({ note }) => note));
}

beforeEach(async () => {
  await renderApp('/me');
  await signIn();
  await saveNote('synced');
  await waitForSync();
});

it('pulls a favorite again after its row was corrupted', async () => {
  fakeAsyncStorage.rows.set(`records/alice/favorites/${IDIOM_ID}`, '???');

  await restartApp('/me');
  await waitForSync();

  expect(listNotes()).toEqual(['synced']);
});

it('sends this phone’s notes on sign-in after a deletion on another phone', async () => {
  server.reset();
  await expireSession();

  await signIn();

  expect(listPushedNotes()).toEqual(['synced']);
});

it('syncs a draft that a killed app left behind', async () => {
  await noteDrafts.putRecords([{ idiomId: IDIOM_ID, text: 'typed', baseNote: 'synced' }]);

  await restartApp('/me');
  await waitForSync();

  expect(listPushedNotes().at(-1)).toBe('typed');
});
