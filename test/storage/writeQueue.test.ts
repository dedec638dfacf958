import { AxiosError, type AxiosResponse } from 'axios';

import { switchOwner } from '@/storage/ownerSwitch';
import { enqueueWrites, queuedWrites } from '@/storage/writeQueue';
import {
  startWriteQueue,
  type WriteQueueRunner,
  type WriteSender,
} from '@/storage/writeQueueRunner';

import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY, type Reply } from '../server/http';

const MINUTE_MS = 60_000;
const sendRecords = jest.fn();
const reportRefusal = jest.fn();
let runner: WriteQueueRunner;

function buildHttpError(reply: Reply) {
  return new AxiosError('request failed', undefined, undefined, null, reply as AxiosResponse);
}

function buildApiError(status: number) {
  return buildHttpError(buildErrorReply(status));
}

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function listQueuedKeys() {
  return queuedWrites.listRecords().map((write) => write.recordKey);
}

async function enqueueKeys(recordKeys: string[]) {
  enqueueWrites('favorite', recordKeys);
  await advanceTime();
}

async function startQueue(recordKeys: string[], overrides: Partial<WriteSender> = {}) {
  runner = startWriteQueue([
    {
      kind: 'favorite',
      batchSize: 1,
      canSend: () => true,
      sendRecords,
      reportRefusal,
      ...overrides,
    },
  ]);
  await enqueueKeys(recordKeys);
}

/** Returns the function that ends the next request, with `error` if given. */
function suspendNextRequest() {
  let settle: (error?: Error) => void;
  sendRecords.mockReturnValueOnce(
    new Promise<void>(
      (resolve, reject) => (settle = (error) => (error ? reject(error) : resolve())),
    ),
  );
  return async (error?: Error) => {
    settle(error);
    await advanceTime();
  };
}

function failRequestsWithKey(recordKey: string, status: number) {
  sendRecords.mockImplementation(async (recordKeys) => {
    if (recordKeys.includes(recordKey)) throw buildApiError(status);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendRecords.mockReset();
  reportRefusal.mockReset();
  await switchOwner('user-1');
});

afterEach(() => runner.stopQueue());

describe('sending', () => {
  it('saves a write before it sends it', async () => {
    let finishSave = () => {};
    const saving = new Promise<void>((resolve) => (finishSave = resolve));
    jest.spyOn(fakeAsyncStorage, 'multiSet').mockReturnValueOnce(saving);
    await startQueue(['a']);
    const countBeforeSave = sendRecords.mock.calls.length;

    finishSave();
    await advanceTime();

    expect([countBeforeSave, sendRecords.mock.calls.length]).toEqual([0, 1]);
  });

  it('sends a write that a full disk could not save', async () => {
    fakeAsyncStorage.remainingWriteCount = 0;

    await startQueue(['a']);

    expect(sendRecords).toHaveBeenCalledWith(['a']);
  });

  it('removes a sent write from storage', async () => {
    await startQueue(['a']);

    expect([...fakeAsyncStorage.rows.keys()]).toEqual(['owner']);
  });

  it('groups writes up to batchSize', async () => {
    await startQueue(['a', 'b', 'c'], { batchSize: 2 });

    expect(sendRecords.mock.calls).toEqual([[['a', 'b']], [['c']]]);
  });

  it('makes no attempt while canSend is false', async () => {
    await startQueue(['a'], { canSend: () => false });

    expect(sendRecords).not.toHaveBeenCalled();
  });

  it('queues no favorite for a guest', async () => {
    await switchOwner('guest-1');

    await startQueue(['a'], { canSend: () => false });

    expect(listQueuedKeys()).toEqual([]);
  });

  it('sends a record that was edited in flight again, after that request', async () => {
    const endRequest = suspendNextRequest();
    await startQueue(['a']);
    await enqueueKeys(['a']);
    expect(sendRecords).toHaveBeenCalledTimes(1);

    await endRequest();

    expect(sendRecords).toHaveBeenCalledTimes(2);
  });
});

describe('failures', () => {
  it.each([
    ...[401, 408, 429, 500, 503].map((status) => [`status ${status}`, buildApiError(status)]),
    ['a timeout', new AxiosError('timeout', 'ECONNABORTED')],
    ['the 403 page of a captive portal', buildHttpError({ ...CAPTIVE_PORTAL_REPLY, status: 403 })],
  ])('keeps a write after %s', async (_description, error) => {
    sendRecords.mockRejectedValue(error);

    await startQueue(['a']);

    expect(listQueuedKeys()).toEqual(['a']);
  });

  it.each([400, 403, 404, 413, 422])('drops and reports a write on status %i', async (status) => {
    failRequestsWithKey('a', status);

    await startQueue(['a']);

    expect(listQueuedKeys()).toEqual([]);
    expect(reportRefusal.mock.calls).toEqual([[['a'], expect.any(AxiosError)]]);
  });

  it('drops only the refused record of a batch', async () => {
    failRequestsWithKey('c', 422);

    await startQueue(['a', 'b', 'c', 'd'], { batchSize: 4 });

    expect(reportRefusal.mock.calls).toEqual([[['c'], expect.any(AxiosError)]]);
    expect(sendRecords.mock.calls).toEqual(expect.arrayContaining([[['a', 'b']], [['d']]]));
  });

  it.each([1, 4])('sends the others past a failing record at batchSize %i', async (batchSize) => {
    failRequestsWithKey('a', 500);

    await startQueue(['a', 'b', 'c', 'd'], { batchSize });
    await advanceTime(MINUTE_MS);

    expect(listQueuedKeys()).toEqual(['a']);
  });

  it('sends the others while a request hangs', async () => {
    suspendNextRequest();
    await startQueue(['a', 'b']);

    await enqueueKeys(['c']);

    expect(listQueuedKeys()).toEqual(['a']);
  });
});

describe('during an outage', () => {
  let attemptTimes: number[];

  beforeEach(async () => {
    attemptTimes = [];
    sendRecords.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw buildApiError(503);
    });
    await startQueue(['a', 'b'], { batchSize: 2 });
  });

  it('doubles the retry delay from two seconds up to five minutes', async () => {
    await advanceTime(20 * MINUTE_MS);

    const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('skips the delay on retryWrites', async () => {
    runner.retryWrites();
    await advanceTime();

    expect(attemptTimes).toHaveLength(2);
  });

  it('retries on time after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await advanceTime(2000);

    expect(attemptTimes).toHaveLength(2);
  });

  it('makes no attempt after stop', async () => {
    runner.stopQueue();
    await advanceTime(MINUTE_MS);

    expect(attemptTimes).toHaveLength(1);
  });

  it('makes no attempt for the previous owner', async () => {
    await switchOwner('user-2');
    await advanceTime(MINUTE_MS);

    expect(attemptTimes).toHaveLength(1);
  });

  it('resumes from storage when the owner returns', async () => {
    await switchOwner('user-2');
    await switchOwner('user-1');
    await advanceTime();

    expect(attemptTimes).toHaveLength(2);
  });
});

describe('after an owner change in flight', () => {
  let endRequest: ReturnType<typeof suspendNextRequest>;

  beforeEach(async () => {
    endRequest = suspendNextRequest();
    await startQueue(['a']);
    await switchOwner('user-2');
  });

  it('still sends the record of the new owner that has the same key', async () => {
    await enqueueKeys(['a']);
    await endRequest();

    expect(sendRecords).toHaveBeenCalledTimes(2);
  });

  it('reports no refusal to the new owner', async () => {
    await endRequest(buildApiError(422));

    expect(reportRefusal).not.toHaveBeenCalled();
  });
});
