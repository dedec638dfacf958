import { act, screen, waitFor } from '@testing-library/react-native';

import type { Leaderboard } from '@/api/generated/types.gen';
import { formatIsoDate } from '@/core/dates';
import { updateSettings } from '@/storage/settings';

import { delayReplies, navigateTo, replaceHandler, signIn, signOut } from '../account/steps';
import { setAppState, setOnline } from '../fakes/device';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { buildErrorReply } from '../server/http';
import { server } from '../server/server';
import { FakeWebSocket, installFakeWebSocket } from './fakeWebSocket';

function buildLeaderboard(ownRank = 72): Leaderboard {
  return {
    entries: [
      { rank: 1, displayName: '小筆', learnedCount: 38, isMe: false },
      { rank: 2, displayName: 'Haruka', learnedCount: 31, isMe: false },
      { rank: 2, displayName: '민준', learnedCount: 31, isMe: false },
      { rank: 4, displayName: 'Noor', learnedCount: 22, isMe: false },
    ],
    me: { rank: ownRank, displayName: 'alice-nickname', learnedCount: 4 },
    participantCount: 90,
  };
}

function findOwnRank(rank: number) {
  return screen.findByRole('button', { name: new RegExp(`^Rank ${rank}, You, 4 idioms`) });
}

async function openLeaderboard() {
  await signIn();
  await navigateTo('/leaderboard');
  await findOwnRank(72);
  return FakeWebSocket.instances[0];
}

beforeEach(async () => {
  installFakeWebSocket();
  server.accounts.leaderboards = { day: buildLeaderboard(), week: buildLeaderboard(55) };
  await renderApp('/me');
});

it('shows a guest the sign-in prompt and requests nothing', async () => {
  await navigateTo('/leaderboard');

  expect(await screen.findByText('See how you rank')).toBeOnTheScreen();
  expect([...server.listRequests('GET /leaderboard'), ...FakeWebSocket.instances]).toEqual([]);
});

it('shows every entry, with equal ranks for a tie', async () => {
  await openLeaderboard();

  expect(screen.getAllByLabelText(/^Rank 2, /)).toHaveLength(2);
  expect(screen.getByLabelText('Rank 1, 小筆, 38 idioms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 4, Noor, 22 idioms')).toBeOnTheScreen();
});

it('requests the phone’s date', async () => {
  await openLeaderboard();

  expect(server.listRequests('GET /leaderboard')[0].params.date).toBe(formatIsoDate(Date.now()));
});

it('switches to this week', async () => {
  await openLeaderboard();

  await pressControl('radio', 'This week');

  expect(await findOwnRank(55)).toBeOnTheScreen();
});

it('requests generated nicknames in student mode', async () => {
  await act(() => updateSettings({ studentMode: true }));

  await openLeaderboard();

  expect(server.listRequests('GET /leaderboard')[0].params.student).toBe('true');
});

it('hides cached nicknames when student mode is turned on offline', async () => {
  await openLeaderboard();
  await setOnline(false);

  await act(() => updateSettings({ studentMode: true }));

  await screen.findByText('The leaderboard can’t be loaded');
  expect(screen.queryByText('Noor')).toBeNull();
});

it('shows no rank of the previous account', async () => {
  await openLeaderboard();
  await signOut();
  replaceHandler('GET /leaderboard', () => buildErrorReply(503));

  await signIn('apple');

  await screen.findByText('The leaderboard can’t be loaded');
  expect(screen.queryByText('alice-nickname')).toBeNull();
});

it('says that first place is open when nobody has a score', async () => {
  server.accounts.leaderboards = {};
  await signIn();

  await navigateTo('/leaderboard');

  expect(await screen.findByText('First place is still open')).toBeOnTheScreen();
});

it('loads on retry after a failure', async () => {
  const restoreHandler = replaceHandler('GET /leaderboard', () => buildErrorReply(503));
  await signIn();
  await navigateTo('/leaderboard');
  await screen.findByText('The leaderboard can’t be loaded');
  restoreHandler();

  await pressButton('Try again');

  expect(await findOwnRank(72)).toBeOnTheScreen();
});

it('keeps the rankings, with a notice, when the phone goes offline', async () => {
  await openLeaderboard();

  await setOnline(false);

  expect(await screen.findByText(/These rankings may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('Noor')).toBeOnTheScreen();
});

describe('the socket', () => {
  it('carries the token in its first message, not in its URL', async () => {
    const socket = await openLeaderboard();

    socket.onopen!();

    expect(socket.url).toBe('wss://api.test/leaderboard/live');
    expect(socket.sentMessages).toEqual(['{"token":"session-token-1"}']);
  });

  it('reloads the rankings on a message', async () => {
    const socket = await openLeaderboard();
    server.accounts.leaderboards.day = buildLeaderboard(73);

    await act(async () => socket.onmessage!());

    expect(await findOwnRank(73)).toBeOnTheScreen();
  });

  it('reloads again for a message that arrives during a reload', async () => {
    const socket = await openLeaderboard();
    const reload = delayReplies('GET /leaderboard');
    await act(async () => socket.onmessage!());
    await reload.waitForRequest();
    server.accounts.leaderboards.day = buildLeaderboard(73);

    await act(async () => socket.onmessage!());
    await reload.releaseReplies();

    expect(await findOwnRank(73)).toBeOnTheScreen();
  });

  it('reconnects after the server closes it', async () => {
    const socket = await openLeaderboard();

    await act(async () => socket.close(1013));

    await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
  });

  it('expires the session on close code 4401', async () => {
    const socket = await openLeaderboard();

    await act(async () => socket.close(4401));

    expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
  });

  it.each([
    ['the screen is left', () => pressButton('Back')],
    ['the app goes to the background', () => setAppState('background')],
  ])('closes when %s', async (_name, leaveLeaderboard) => {
    const socket = await openLeaderboard();

    await leaveLeaderboard();

    expect(socket.isClosed).toBe(true);
  });
});
