import { act, screen, waitFor } from '@testing-library/react-native';

import { formatIsoDate } from '@/core/dates';
import { favorites } from '@/storage/favorites';
import { recordLearnEvent } from '@/storage/learnDays';
import { recordMiss, wrongItems } from '@/storage/wrongItems';

import {
  delayReplies,
  IDIOM_ID,
  listDiscardedNotes,
  listNotes,
  listServerNotes,
  replaceHandler,
  returnToForeground,
  saveNote,
  signIn,
  waitForSync,
} from '../account/steps';
import { buildFavorite } from '../builders';
import { setOnline } from '../fakes/device';
import { renderApp, restartApp } from '../renderApp';
import { buildPushReply } from '../server/accountRoutes';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';

function buildRemoteFavorite(overrides = {}) {
  return buildFavorite({ note: 'remote', updatedAt: Date.now() + 60_000, ...overrides });
}

function pushFromOtherPhone(overrides = {}) {
  server.accounts.getAccount('alice').addBatch({ favorites: [buildRemoteFavorite(overrides)] });
}

function waitForNotes(expectedNotes: string[]) {
  return waitFor(() => expect(listNotes()).toEqual(expectedNotes));
}

async function syncNote(note: string) {
  await saveNote(note);
  await waitForSync();
}

async function syncMiss() {
  await act(async () => recordMiss({ kind: 'quiz', refId: IDIOM_ID }));
  await waitForSync();
}

beforeEach(async () => {
  await renderApp('/me');
  await signIn();
});

describe('a pull', () => {
  it.each([
    ['at launch', () => restartApp('/me')],
    ['on return to the foreground', returnToForeground],
    ['on reconnect', () => setOnline(false).then(() => setOnline(true))],
    ['after a change', syncMiss],
  ])('runs %s', async (_name, triggerPull) => {
    pushFromOtherPhone();

    await triggerPull();

    await waitForNotes(['remote']);
  });

  it('follows every page', async () => {
    for (const note of ['a', 'b', 'c']) pushFromOtherPhone({ idiomId: note, note });

    await returnToForeground();

    await waitForNotes(['a', 'b', 'c']);
  });

  it('resumes from the stored cursor after a restart', async () => {
    await syncNote('local');
    server.requests = [];

    await restartApp('/me');

    await screen.findByText(/· synced/);
    expect(server.listRequests('GET /sync')[0].params.since).toBe('1');
  });

  it('sends everything again to a server that was restored from a backup', async () => {
    await syncNote('local');
    server.accounts.getAccount('alice').batches = [];

    await returnToForeground();

    await waitFor(() => expect(listServerNotes()).toEqual(['local']));
  });

  it('waits for a push in flight', async () => {
    const push = delayReplies('POST /sync');
    await saveNote('local');
    await push.waitForRequest();
    server.requests = [];

    await returnToForeground();
    const pullCount = server.listRequests('GET /sync').length;
    await push.releaseReplies();

    await waitForSync();
    expect(pullCount).toBe(0);
  });
});

describe('a push', () => {
  it('sends a note after a change', async () => {
    await syncNote('local');

    expect(listServerNotes()).toEqual(['local']);
  });

  it('sends a wrong item after a change', async () => {
    await syncMiss();

    const [batch] = server.accounts.getAccount('alice').batches;
    expect(batch.wrongItems).toMatchObject([{ kind: 'quiz', refId: IDIOM_ID, missCount: 1 }]);
  });

  it('sends a note written offline after a restart and a reconnect', async () => {
    await setOnline(false);
    await saveNote('local');
    await restartApp('/me');
    await screen.findByText(/waiting to sync/);

    await setOnline(true);

    await screen.findByText(/· synced/);
    expect(listServerNotes()).toEqual(['local']);
  });

  it('is repeated when a captive portal answers it', async () => {
    const restoreHandler = replaceHandler('POST /sync', () => CAPTIVE_PORTAL_REPLY);
    await saveNote('local');
    await waitFor(() => expect(server.listRequests('POST /sync')).not.toHaveLength(0));
    restoreHandler();

    await returnToForeground();

    await waitForSync();
    expect(listServerNotes()).toEqual(['local']);
  });

  it('keeps and sends an edit made while it is in flight', async () => {
    const push = delayReplies('POST /sync');
    await saveNote('first');
    await push.waitForRequest();

    await saveNote('second');
    await push.releaseReplies();

    await waitForSync();
    expect([listNotes(), listServerNotes(), listDiscardedNotes()]).toEqual([
      ['second'],
      ['second'],
      [],
    ]);
  });

  it('adopts the stamps that the server clamped', async () => {
    const clampStamp = (record) => ({ ...record, updatedAt: 5000 });
    replaceHandler('POST /sync', ({ body }) =>
      buildPushReply({
        favorites: body.favorites.map(clampStamp),
        wrongItems: body.wrongItems.map(clampStamp),
      }),
    );

    await syncNote('local');
    await syncMiss();

    const records = [...favorites.listRecords(), ...wrongItems.listRecords()];
    expect(records.map((record) => record.updatedAt)).toEqual([5000, 5000]);
  });

  it('reports a rejected record and keeps it on the phone', async () => {
    replaceHandler('POST /sync', () =>
      buildPushReply({ rejected: [{ collection: 'favorites', index: 0, message: 'invalid' }] }),
    );

    await syncNote('local');

    expect(screen.getByText(/^1 change couldn’t be synced/)).toBeOnTheScreen();
    expect(listNotes()).toEqual(['local']);
  });
});

describe('a note that loses', () => {
  it('is kept when a pulled edit had not seen it', async () => {
    await syncNote('local');
    pushFromOtherPhone();

    await returnToForeground();

    await waitForNotes(['remote']);
    expect(listDiscardedNotes()).toEqual(['local']);
  });

  it('is not kept when the pulled edit had seen it', async () => {
    await syncNote('local');
    pushFromOtherPhone({ seenNoteStamps: [favorites.getRecord(IDIOM_ID)!.updatedAt] });

    await returnToForeground();

    await waitForNotes(['remote']);
    expect(listDiscardedNotes()).toEqual([]);
  });

  it('is kept when its push loses on the server', async () => {
    replaceHandler('POST /sync', () => buildPushReply({ favorites: [buildRemoteFavorite()] }));

    await syncNote('local');

    expect([listNotes(), listDiscardedNotes()]).toEqual([['remote'], ['local']]);
  });

  it('is kept when this phone’s push overwrote it unseen', async () => {
    const overwrittenFavorites = [buildFavorite({ note: 'remote' })];
    replaceHandler('POST /sync', ({ body }) => buildPushReply({ ...body, overwrittenFavorites }));

    await syncNote('local');

    expect([listNotes(), listDiscardedNotes()]).toEqual([['local'], ['remote']]);
  });

  it('is announced, and linked from Me', async () => {
    await syncNote('local');
    pushFromOtherPhone({ note: '', deleted: true });

    await returnToForeground();

    expect(await screen.findByText(/^Another edit replaced a note/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^未雨綢繆/ })).toBeOnTheScreen();
  });
});

describe('the score', () => {
  async function learnIdioms(idiomIds: string[]) {
    await act(async () =>
      idiomIds.forEach((idiomId) => recordLearnEvent({ idiomId, source: 'quiz' })),
    );
    await waitForSync();
  }

  it('is the count of distinct idioms learned today', async () => {
    await learnIdioms(['a', 'b', 'a']);

    const expectedScore = { date: formatIsoDate(Date.now()), learnedCount: 2 };
    expect(server.accounts.getAccount('alice').scores).toEqual([expectedScore]);
  });

  it('is dropped with a message when its date is refused', async () => {
    replaceHandler('POST /score', () => buildErrorReply(422, 'date_out_of_range'));

    await learnIdioms(['a']);

    expect(screen.getByText(/^The leaderboard couldn’t count/)).toBeOnTheScreen();
  });
});
