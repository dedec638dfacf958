import { getErrorStatus, isRefusal } from '@/api/errors';
import { splitIntoChunks } from '@/core/arrays';

import { flushRows } from './rowWriter';
import { getWriteKey, type QueuedWrite, queuedWrites, type WriteKind } from './writeQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** For each kind. More than one, so that a request which hangs does not block the queue. */
const MAX_CONCURRENT_REQUESTS = 3;

export interface WriteSender {
  kind: WriteKind;
  batchSize: number;
  /** False keeps the writes queued without an attempt, for example while there is no session. */
  canSend: () => boolean;
  /** Sends the current owner's records. The owner can change while the request is in flight. */
  sendRecords: (recordKeys: string[]) => Promise<void>;
  /** Tells the user that the server refused the records, whose writes are then dropped. */
  reportRefusal: (recordKeys: string[], error: unknown) => void;
}

export interface WriteQueueRunner {
  /** Sends everything now, whatever its backoff. */
  retryWrites: () => void;
  stopQueue: () => void;
}

/** Writes that share a request and a backoff. */
interface Batch {
  writes: QueuedWrite[];
  failureCount: number;
}

type Timer = ReturnType<typeof setTimeout>;

export function startWriteQueue(senders: readonly WriteSender[]): WriteQueueRunner {
  const runners = senders.map(startSender);
  return {
    retryWrites: () => runners.forEach((runner) => runner.retryWrites()),
    stopQueue: () => runners.forEach((runner) => runner.stopQueue()),
  };
}

/** False once the record was queued again or the owner changed: both replace the entry object. */
function isStillQueued(write: QueuedWrite): boolean {
  return queuedWrites.getRecord(getWriteKey(write)) === write;
}

/** One bad record fails its whole batch; repeated bisection separates it from the others. */
function bisectBatch({ writes, failureCount }: Batch): Batch[] {
  const halves = splitIntoChunks(writes, Math.ceil(writes.length / 2));
  return halves.map((half) => ({ writes: half, failureCount }));
}

function startSender(sender: WriteSender): WriteQueueRunner {
  const batchedWrites = new WeakSet<QueuedWrite>();
  const dueBatches: Batch[] = [];
  const retryTimers = new Map<Batch, Timer>();
  const inFlightKeys = new Set<string>();
  let requestCount = 0;
  let sendTimer: Timer | undefined;
  let isStopped = false;

  const canSend = (): boolean => !isStopped && sender.canSend();

  // Deferred, because a write can be queued before its record is stored, within one tick.
  function scheduleSend(): void {
    clearTimeout(sendTimer);
    if (!isStopped) sendTimer = setTimeout(startRequests, 0);
  }

  function startRequests(): void {
    while (canSend() && requestCount < MAX_CONCURRENT_REQUESTS) {
      const batch = takeNewBatch() ?? dueBatches.shift();
      if (!batch) return;
      void runRequest(batch);
    }
  }

  // A record that is in flight waits, so that its older version cannot arrive last.
  function takeNewBatch(): Batch | undefined {
    const writes = queuedWrites
      .listRecords()
      .filter((write) => write.kind === sender.kind)
      .filter((write) => !batchedWrites.has(write) && !inFlightKeys.has(write.recordKey))
      .slice(0, sender.batchSize);
    writes.forEach((write) => batchedWrites.add(write));
    return writes.length > 0 ? { writes, failureCount: 0 } : undefined;
  }

  async function runRequest(batch: Batch): Promise<void> {
    const writes = batch.writes.filter(isStillQueued);
    requestCount += 1;
    writes.forEach((write) => inFlightKeys.add(write.recordKey));
    try {
      await flushRows();
      if (canSend()) await sendBatch({ ...batch, writes: writes.filter(isStillQueued) });
      else dueBatches.push(batch);
    } finally {
      requestCount -= 1;
      writes.forEach((write) => inFlightKeys.delete(write.recordKey));
      scheduleSend();
    }
  }

  async function sendBatch(batch: Batch): Promise<void> {
    const { writes } = batch;
    if (writes.length === 0) return;
    const recordKeys = writes.map((write) => write.recordKey);
    try {
      await sender.sendRecords(recordKeys);
    } catch (error) {
      if (isStopped || !writes.some(isStillQueued)) return;
      if (!isRefusal(error) || writes.length > 1) return requeueBatch(batch, error);
      sender.reportRefusal(recordKeys, error);
    }
    await queuedWrites.deleteRecords(writes.filter(isStillQueued).map(getWriteKey));
  }

  function requeueBatch(batch: Batch, error: unknown): void {
    if (isRefusal(error)) dueBatches.push(...bisectBatch(batch));
    // A record can cause a 500. The other failures are outages, which more requests would worsen.
    else if (getErrorStatus(error) === 500) bisectBatch(batch).forEach(scheduleRetry);
    else scheduleRetry(batch);
  }

  // A timer, not a due time: the user can set the phone's clock back.
  function scheduleRetry(batch: Batch): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** batch.failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => endBackoff(batch, batch.failureCount + 1), delayMs);
    retryTimers.set(batch, timer);
  }

  function endBackoff(batch: Batch, failureCount: number): void {
    clearTimeout(retryTimers.get(batch));
    retryTimers.delete(batch);
    dueBatches.push({ ...batch, failureCount });
    startRequests();
  }

  const unsubscribe = queuedWrites.useRecords.subscribe(scheduleSend);
  scheduleSend();
  return {
    retryWrites() {
      for (const batch of retryTimers.keys()) endBackoff(batch, 0);
      scheduleSend();
    },
    stopQueue() {
      isStopped = true;
      for (const timer of [sendTimer, ...retryTimers.values()]) clearTimeout(timer);
      unsubscribe();
    },
  };
}
