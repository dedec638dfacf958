import { act, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '@/api/session';
import { learnDays, recordLearnEvent } from '@/storage/learnDays';

import { buildFavorite } from '../builders';
import { accountFakes } from '../fakes/accountServices';
import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';
import {
  delayReplies,
  expireSession,
  IDIOM_ID,
  listNotes,
  listServerNotes,
  navigateTo,
  replaceHandler,
  returnToForeground,
  saveNote,
  signIn,
  signOut,
  waitForSync,
} from './steps';

function waitForRevocation() {
  return waitFor(() => {
    expect(server.accounts.accountsByToken.size).toBe(0);
    expect(accountFakes.tokenStore.serializedTokens).toBe('[]');
  });
}

async function signOutWithUnsentNote() {
  await setOnline(false);
  await saveNote('private');
  await signOut();
  await setOnline(true);
}

beforeEach(async () => {
  await renderApp('/me');
  await signIn();
});

describe('sign-out', () => {
  it('starts an empty guest', async () => {
    await saveNote('private');

    await signOut();

    expect(await screen.findByText('Guest · saved on this phone')).toBeOnTheScreen();
    expect(listNotes()).toEqual([]);
  });

  it('revokes the token', async () => {
    await signOut();

    await waitForRevocation();
  });

  it('revokes the token on a later launch when it happened offline', async () => {
    await setOnline(false);
    await signOut();
    await restartApp('/me');

    await setOnline(true);

    await waitForRevocation();
  });

  it('does not take a captive portal’s answer for a revocation', async () => {
    const restoreHandler = replaceHandler('POST /auth/logout', () => CAPTIVE_PORTAL_REPLY);
    await signOut();
    await waitFor(() => expect(server.listRequests('POST /auth/logout')).toHaveLength(1));
    restoreHandler();

    await returnToForeground();

    await waitForRevocation();
  });

  it('warns about changes that have not synced', async () => {
    await setOnline(false);
    await saveNote('private');

    await navigateTo('/sheets/sign-out');

    expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('keeps the learning history until the account returns', async () => {
    await act(async () => recordLearnEvent({ idiomId: IDIOM_ID, source: 'quiz' }));
    await signOut();
    expect(learnDays.listRecords()).toEqual([]);

    await signIn();

    expect(learnDays.listRecords()).toHaveLength(1);
  });

  it('sends an unsent note when its account returns', async () => {
    await signOutWithUnsentNote();

    await signIn();

    expect(listServerNotes('alice')).toEqual(['private']);
  });

  it('gives an unsent note to no other account', async () => {
    await signOutWithUnsentNote();

    await signIn('apple');

    expect([...listNotes(), ...listServerNotes('bob')]).toEqual([]);
  });

  it('drops a pull that is answered afterwards', async () => {
    const favorites = [buildFavorite({ note: 'private' })];
    server.accounts.getAccount('alice').addBatch({ favorites });
    const pull = delayReplies('GET /sync');
    await returnToForeground();
    await pull.waitForRequest();

    await signOut();
    await pull.releaseReplies();

    await waitForSync();
    expect(listNotes()).toEqual([]);
  });

  it('drops a push that is answered afterwards', async () => {
    const push = delayReplies('POST /sync');
    await saveNote('private');
    await push.waitForRequest();

    await signOut();
    await push.releaseReplies();

    await waitForSync();
    expect(listNotes()).toEqual([]);
  });
});

describe('a 401', () => {
  it('clears the session and offers to sign in again', async () => {
    await expireSession();

    await pressButton('Sign in again');

    expect(await screen.findByText(/^Use the same Google account/)).toBeOnTheScreen();
  });

  it('leaves the records on screen, also after a restart', async () => {
    await saveNote('private');
    await expireSession();

    await restartApp('/favorites');

    expect(await screen.findByText('private')).toBeOnTheScreen();
  });

  it('sends a later note once the same account signs in', async () => {
    await expireSession();
    await saveNote('private');

    await signIn();

    expect(listServerNotes('alice')).toEqual(['private']);
  });

  it('re-keys nothing to another account that signs in', async () => {
    await expireSession();
    await saveNote('private');

    await signIn('apple');

    expect([...listNotes(), ...listServerNotes('bob')]).toEqual([]);
  });

  it('keeps the records for the account while another one uses the phone', async () => {
    await expireSession();
    await saveNote('private');
    await signIn('apple');
    await signOut();

    await signIn('google');

    expect(listServerNotes('alice')).toEqual(['private']);
  });

  it('is ignored when it comes from a captive portal', async () => {
    replaceHandler('GET /sync', () => ({ ...CAPTIVE_PORTAL_REPLY, status: 401 }));

    await returnToForeground();

    await screen.findByText(/waiting to sync/);
    expect(useSession.getState().session).not.toBeNull();
  });
});
