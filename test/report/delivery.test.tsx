import { act, screen, waitFor } from '@testing-library/react-native';

import { reportSender } from '@/features/report/reportSender';
import { switchOwner } from '@/storage/ownerSwitch';
import { queueReport, reports } from '@/storage/reports';

import { setAppState, setOnline } from '../fakes/device';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY, type Reply } from '../server/http';
import { server } from '../server/server';
import { REPORT_URL, submitReport } from './reportSteps';

const ROUTE = 'POST /reports';

function listStates() {
  return reports.listRecords().map((report) => report.state);
}

function stubNextReply(reply: Reply) {
  server.handlers[ROUTE] = jest.fn(server.handlers[ROUTE]).mockReturnValueOnce(reply);
}

// The default is far below the first retry delay, so only the event under test can send.
function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function submitWithReply(reply: Reply) {
  await renderApp(REPORT_URL);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  stubNextReply(reply);
  await submitReport();
  await advanceTime();
  expect(server.listRequests(ROUTE)).toHaveLength(1);
}

it('keeps a report queued when a captive portal answers 200 with HTML', async () => {
  await submitWithReply(CAPTIVE_PORTAL_REPLY);

  expect(listStates()).toEqual(['queued']);
});

it('marks a report sent after a retry', async () => {
  await submitWithReply(buildErrorReply(503));

  await advanceTime(2000);

  expect(listStates()).toEqual(['sent']);
});

it('retries on reconnect', async () => {
  await submitWithReply(buildErrorReply(503));

  await setOnline(false);
  await setOnline(true);
  await advanceTime();

  expect(listStates()).toEqual(['sent']);
});

it('retries on return to the foreground', async () => {
  await submitWithReply(buildErrorReply(503));

  await setAppState('background');
  await setAppState('active');
  await advanceTime();

  expect(listStates()).toEqual(['sent']);
});

it('retries on launch', async () => {
  await renderApp(REPORT_URL);
  server.handlers[ROUTE] = () => buildErrorReply(503);
  await submitReport();

  const restarting = restartApp();
  server.handlers[ROUTE] = server.reports.handlers[ROUTE];
  await restarting;

  await waitFor(() => expect(listStates()).toEqual(['sent']));
});

it('drops a refused report with a toast', async () => {
  await submitWithReply(buildErrorReply(404, 'not_found'));

  expect(
    screen.getByText('Your report couldn’t be sent. This is no longer available.'),
  ).toBeOnTheScreen();
  expect(listStates()).toEqual([]);
});

it('keeps a report out of the records of an owner who took over in flight', async () => {
  await switchOwner('user-1');
  queueReport({ storyId: 'story-1', reason: 'other', text: '' });
  server.handlers[ROUTE] = async ({ body }) => {
    await switchOwner('user-2');
    return { data: { id: body.id } };
  };

  await reportSender.sendRecords(reports.listRecords().map((report) => report.id));

  expect(reports.listRecords()).toEqual([]);
});
