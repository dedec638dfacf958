import { act } from '@testing-library/react-native';

import { formatIsoDate } from '@/core/dates';
import { learnDays, recordLearnEvent } from '@/storage/learnDays';
import { noteDrafts } from '@/storage/noteDrafts';

import {
  delayReplies,
  IDIOM_ID,
  listDiscardedNotes,
  listNotes,
  listServerNotes,
  pressProviderButton,
  saveNote,
  signIn,
  signOut,
  waitForSync,
} from '../account/steps';
import { buildFavorite } from '../builders';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

function storeAccountNote(updatedAt = 1000) {
  const favorites = [buildFavorite({ note: 'account', updatedAt })];
  server.accounts.getAccount('alice').addBatch({ favorites });
}

async function learnIdiom(idiomId: string) {
  await act(async () => recordLearnEvent({ idiomId, source: 'detail' }));
}

async function saveDraft(text: string) {
  await act(() => noteDrafts.putRecords([{ idiomId: IDIOM_ID, text }]));
}

beforeEach(() => renderApp('/me'));

it('gives the phone and the server the notes of both', async () => {
  storeAccountNote();
  await saveNote('guest', '杯水車薪');

  await signIn();

  expect(listNotes()).toEqual(['account', 'guest']);
  expect(listServerNotes()).toEqual(['account', 'guest']);
});

it('does not let a guest’s star erase a note that is only on the server', async () => {
  storeAccountNote();
  await saveNote('');

  await signIn();

  expect([listNotes(), listServerNotes()]).toEqual([['account'], ['account']]);
});

it('keeps the account’s note when the guest’s later one wins', async () => {
  storeAccountNote();
  await saveNote('guest');

  await signIn();

  expect([listNotes(), listDiscardedNotes()]).toEqual([['guest'], ['account']]);
});

it('keeps the guest’s note when the account’s later one wins', async () => {
  await saveNote('guest');
  storeAccountNote(Date.now() + 1000);

  await signIn();

  expect([listNotes(), listDiscardedNotes()]).toEqual([['account'], ['guest']]);
});

it('includes a note that is saved during the sign-in', async () => {
  const pull = delayReplies('GET /sync');
  await pressProviderButton();
  await pull.waitForRequest();

  await saveNote('guest');
  await pull.releaseReplies();

  await waitForSync();
  expect(listServerNotes()).toEqual(['guest']);
});

it('keeps the account’s draft when the guest has one for the same idiom', async () => {
  await signIn();
  await saveDraft('account draft');
  await signOut();
  await saveDraft('guest draft');

  await signIn();

  expect(noteDrafts.getRecord(IDIOM_ID)?.text).toBe('guest draft');
  expect(listDiscardedNotes()).toEqual(['account draft']);
});

it('scores the union of what the guest and the account learned today', async () => {
  await learnIdiom('shared');
  await learnIdiom('account');
  await signIn();
  await signOut();
  await learnIdiom('shared');
  await learnIdiom('guest');

  await signIn();

  const expectedScore = { date: formatIsoDate(Date.now()), learnedCount: 3 };
  expect(server.accounts.getAccount('alice').scores.at(-1)).toEqual(expectedScore);
});

it('re-keys an old day without submitting its score', async () => {
  const day = { date: '2020-01-01', events: [{ idiomId: IDIOM_ID, source: 'quiz' as const }] };
  await act(() => learnDays.putRecords([day]));

  await signIn();

  expect(learnDays.listRecords()).toEqual([day]);
  expect(server.listRequests('POST /score')).toEqual([]);
});
