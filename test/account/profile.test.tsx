import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { getOwnerId } from '@/storage/owner';

import { setOnline } from '../fakes/device';
import { pressButton, pressControl } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';
import {
  dumpStorage,
  expireSession,
  listNotes,
  replaceHandler,
  returnToForeground,
  saveNote,
  signIn,
  waitForSync,
} from './steps';

beforeEach(async () => {
  await renderApp('/settings');
  await saveNote('private');
  await signIn();
});

describe('the nickname', () => {
  async function submitNickname(text: string) {
    await pressButton(/^Nickname/);
    fireEvent.changeText(await screen.findByLabelText('Nickname'), text);
    await pressButton('Save');
  }

  it('is saved on the server, trimmed', async () => {
    await submitNickname(' 小鵲 ');

    expect(await screen.findByRole('button', { name: 'Nickname, 小鵲' })).toBeOnTheScreen();
    expect(server.accounts.getAccount('alice').profile.displayName).toBe('小鵲');
  });

  it('is shown after an offline restart', async () => {
    await submitNickname('小鵲');
    await screen.findByText('Nickname saved');

    await setOnline(false);
    await restartApp('/settings');

    expect(await screen.findByText('小鵲')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '  ', 'Enter a nickname.'],
    ['too long', '鵲'.repeat(21), 'Use 20 characters or fewer.'],
  ])('is not sent when it is %s', async (_name, text, expectedMessage) => {
    await submitNickname(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.listRequests('PATCH /account')).toEqual([]);
  });

  it('has the server’s refusal beside its field', async () => {
    replaceHandler('PATCH /account', () => buildErrorReply(422, 'invalid_request'));

    await submitNickname('a\u202eb');

    expect(await screen.findByText('Some of these characters can’t be used.')).toBeOnTheScreen();
  });

  it('follows a change made elsewhere', async () => {
    server.accounts.getAccount('alice').profile.displayName = '藍鵲4821';

    await returnToForeground();

    expect(await screen.findByText('藍鵲4821')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function deleteAccount(localDataOption: RegExp) {
    await pressButton('Delete account');
    await pressControl('radio', localDataOption);
    await pressButton('Delete forever');
  }

  it('sends nothing when it is cancelled', async () => {
    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(server.listRequests('DELETE /account')).toEqual([]);
  });

  it('moves the local data to a guest when the user keeps it', async () => {
    await deleteAccount(/^Keep it/);
    await screen.findByText('Your account has been deleted');

    await restartApp('/settings');

    expect(listNotes()).toEqual(['private']);
    expect(dumpStorage()).not.toContain('alice');
  });

  it('leaves nothing on the phone when the user erases it', async () => {
    await deleteAccount(/^Erase it too/);

    await screen.findByText('Your account has been deleted');
    expect(dumpStorage()).not.toMatch(/alice|private/);
  });

  it.each([
    ['the server fails', buildErrorReply(503)],
    ['a captive portal answers', CAPTIVE_PORTAL_REPLY],
  ])('erases nothing when %s', async (_name, reply) => {
    replaceHandler('DELETE /account', () => reply);

    await deleteAccount(/^Erase it too/);

    await screen.findByText(/^The deletion couldn’t be confirmed/);
    expect(getOwnerId()).toBe('alice');
    expect(listNotes()).toEqual(['private']);
  });

  it('withdraws the retry of an erasure once the user chooses to keep the data', async () => {
    replaceHandler('DELETE /account', () => buildErrorReply(503));
    await deleteAccount(/^Erase it too/);
    await screen.findByRole('button', { name: 'Try again' });

    await pressControl('radio', /^Keep it/);

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('erases nothing when the session had already expired', async () => {
    server.accounts.accountsByToken.clear();

    await deleteAccount(/^Erase it too/);

    await screen.findAllByText('Your sign-in has expired');
    expect(listNotes()).toEqual(['private']);
  });

  it('does not take a later expiry for the success of a failed request', async () => {
    await setOnline(false);
    await deleteAccount(/^Keep it/);
    await pressButton('Cancel');
    await setOnline(true);
    await waitForSync();

    await expireSession();

    expect(screen.queryByText('Your account has been deleted')).toBeNull();
  });

  describe('that failed just before the token expired', () => {
    beforeEach(async () => {
      replaceHandler('DELETE /account', () => buildErrorReply(503));
      await deleteAccount(/^Erase it too/);
      await screen.findByText(/^The deletion couldn’t be confirmed/);
      for (const route of ['DELETE /account', 'GET /account', 'GET /sync']) {
        replaceHandler(route, () => buildErrorReply(401, 'session_expired'));
      }
    });

    it.each([
      ['its retry', () => pressButton('Try again')],
      ['the next sync', returnToForeground],
    ])('is not reported as done by %s', async (_name, sendRequest) => {
      await sendRequest();

      await screen.findAllByText('Your sign-in has expired');
      expect(screen.queryByText('Your account has been deleted')).toBeNull();
    });
  });

  describe('whose answer is lost', () => {
    beforeEach(async () => {
      const handler = server.handlers['DELETE /account'];
      const restoreHandler = replaceHandler('DELETE /account', async (request) => {
        await handler(request);
        throw new AxiosError('timeout', 'ECONNABORTED');
      });
      await deleteAccount(/^Keep it/);
      await screen.findByText(/^The deletion couldn’t be confirmed/);
      restoreHandler();
    });

    it('is finished by the retry', async () => {
      await pressButton('Try again');

      await screen.findByRole('button', { name: /^Sign in, / });
      expect(listNotes()).toEqual(['private']);
    });

    it('can be finished after a restart', async () => {
      await restartApp('/settings');

      await pressButton(/^Finish deleting/);
      await pressButton('Done');

      await screen.findByRole('button', { name: /^Sign in, / });
      expect(listNotes()).toEqual(['private']);
    });
  });
});
