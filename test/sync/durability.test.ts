// These tests run without screens or the write queue, so every storage write is the merge's own.
import { useSession } from '@/api/session';
import { deleteAccountAndSignOut } from '@/features/account/deletion';
import { restoreSession } from '@/features/account/restoreSession';
import { revokeUnusedTokens } from '@/features/account/sessionTokens';
import { signIn } from '@/features/account/signIn';
import { signOut } from '@/features/account/signOut';
import { editFavorite } from '@/storage/favorites';
import { recordLearnEvent } from '@/storage/learnDays';
import { getOwnerId, getOwnerPrefix, isGuestId } from '@/storage/owner';
import { loadOwner } from '@/storage/ownerSwitch';
import { reports } from '@/storage/reports';
import { flushRows } from '@/storage/rowWriter';
import { enqueueWrites, queuedWrites } from '@/storage/writeQueue';
import { recordMiss } from '@/storage/wrongItems';

import { dumpStorage, listDiscardedNotes, listNotes } from '../account/steps';
import { buildFavorite } from '../builders';
import { accountFakes } from '../fakes/accountServices';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { createFakeServices } from '../fakes/services';
import { resetProcessState } from '../processState';
import { server } from '../server/server';

// The writes are the discarded notes, the merge with its owner, and the guest's deletion.
const WRITE_COUNTS = [0, 1, 2, 3];

function signInAs(idToken: string) {
  const request = { provider: 'google' as const, idToken };
  return signIn(accountFakes.tokenStore, request, new AbortController().signal);
}

function saveNote(idiomId: string, note: string) {
  return editFavorite({ idiomId, note, deleted: false });
}

async function launchApp() {
  await resetProcessState();
  fakeAsyncStorage.remainingWriteCount = Infinity;
  await loadOwner();
  await restoreSession(createFakeServices());
  await revokeUnusedTokens(accountFakes.tokenStore);
}

async function killAfterWrites(writeCount: number, operation: () => Promise<void>) {
  fakeAsyncStorage.remainingWriteCount = writeCount;
  await operation();
  await launchApp();
}

function getVisibleState() {
  return {
    userId: useSession.getState().session?.userId,
    notes: listNotes().sort(),
    discardedNotes: listDiscardedNotes(),
    queuedKeys: queuedWrites
      .listRecords()
      .map((write) => write.recordKey)
      .sort(),
  };
}

function listOwnerRowNames() {
  const prefix = getOwnerPrefix(getOwnerId());
  const keys = [...fakeAsyncStorage.rows.keys()].filter((key) => key.startsWith(prefix));
  return keys.map((key) => key.slice(prefix.length));
}

beforeEach(launchApp);

describe('the sign-in merge', () => {
  const UNMERGED_STATE = { notes: ['guest a', 'guest c'], discardedNotes: [], queuedKeys: [] };
  const MERGED_STATE = {
    userId: 'alice',
    notes: ['guest a', 'guest c', 'unsent b'],
    discardedNotes: ['server a'],
    queuedKeys: ['a', 'b', 'c'],
  };

  beforeEach(async () => {
    const favorites = [buildFavorite({ idiomId: 'a', note: 'server a' })];
    server.accounts.getAccount('alice').addBatch({ favorites });
    await signInAs('alice');
    await saveNote('b', 'unsent b');
    await signOut(accountFakes.tokenStore);
    await saveNote('a', 'guest a');
    await saveNote('c', 'guest c');
  });

  it('makes no write beyond those of WRITE_COUNTS', async () => {
    fakeAsyncStorage.remainingWriteCount = 100;

    await signInAs('alice');
    await flushRows();

    expect(100 - fakeAsyncStorage.remainingWriteCount).toBe(WRITE_COUNTS.at(-1));
  });

  describe.each(WRITE_COUNTS)('killed after %i writes', (writeCount) => {
    const isMerged = writeCount > 1;

    beforeEach(() => killAfterWrites(writeCount, () => signInAs('alice')));

    it('has happened whole or not at all', () => {
      expect(getVisibleState()).toEqual(isMerged ? MERGED_STATE : UNMERGED_STATE);
    });

    it('loses nothing once the account signs in again', async () => {
      await signInAs('alice');

      expect(getVisibleState()).toEqual(MERGED_STATE);
    });

    it('gives none of the account’s notes to another account', async () => {
      if (isMerged) await signOut(accountFakes.tokenStore);

      await signInAs('bob');

      const expectedNotes = isMerged ? [] : UNMERGED_STATE.notes;
      expect([...listNotes(), ...listDiscardedNotes()]).toEqual(expectedNotes);
    });

    it('leaves one copy of the guest’s note on the phone', () => {
      expect(dumpStorage().match(/guest c/g)).toHaveLength(1);
    });

    it('leaves no unused session on the server', () => {
      expect(server.accounts.accountsByToken.size).toBe(isMerged ? 1 : 0);
    });
  });

  describe('with storage full', () => {
    beforeEach(async () => {
      fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedBytes();
      await signInAs('alice');
    });

    it('leaves the guest’s records on disk', async () => {
      await launchApp();

      expect(getVisibleState()).toEqual(UNMERGED_STATE);
    });

    it('completes once there is space', async () => {
      fakeAsyncStorage.capacityBytes = Infinity;
      await flushRows();

      await launchApp();

      expect(getVisibleState()).toEqual(MERGED_STATE);
      expect(dumpStorage()).not.toContain('guest-');
    });
  });
});

it('moves each of the guest’s rows to the account, a queued report among them', async () => {
  recordMiss({ kind: 'quiz', refId: 'a' });
  recordLearnEvent({ idiomId: 'a', source: 'quiz' });
  enqueueWrites('report', ['report-1']);
  await reports.putRecords([
    {
      id: 'report-1',
      storyId: 'story-1',
      reason: 'other',
      text: '',
      createdAt: 1,
      state: 'queued',
    },
  ]);
  const guestRowNames = listOwnerRowNames();

  await signInAs('alice');

  expect(guestRowNames).toHaveLength(4);
  expect(listOwnerRowNames()).toEqual(expect.arrayContaining(guestRowNames));
});

describe('an account deletion', () => {
  const eraseAccount = () =>
    deleteAccountAndSignOut(accountFakes.tokenStore, { keepsLocalData: false });

  beforeEach(async () => {
    await signInAs('alice');
    await saveNote('a', 'private');
  });

  it('can be finished after a kill that followed the request', async () => {
    await killAfterWrites(1, eraseAccount);

    await eraseAccount();

    expect(dumpStorage()).not.toContain('private');
  });

  it('is finished by the next launch after a kill that followed the owner switch', async () => {
    await killAfterWrites(2, eraseAccount);

    expect(isGuestId(getOwnerId())).toBe(true);
    expect(dumpStorage()).not.toContain('private');
  });
});
