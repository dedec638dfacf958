import { isRefusal } from '@/api/errors';
import { splitIntoChunks } from '@/core/arrays';

import { flushRows } from './rowWriter';
import { getWriteKey, type QueuedWrite, queuedWrites, type WriteKind } from './writeQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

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
  retryNow: () => void;
  stop: () => void;
}

export function startWriteQueue(senders: readonly WriteSender[]): WriteQueueRunner {
  const runners = senders.map(startSender);
  return {
    retryNow: () => runners.forEach((runner) => runner.retryNow()),
    stop: () => runners.forEach((runner) => runner.stop()),
  };
}

/** False once the record was queued again or the owner changed: both replace the entry object. */
function isStillQueued(write: QueuedWrite): boolean {
  return queuedWrites.getRecord(getWriteKey(write)) === write;
}

function startSender(sender: WriteSender): WriteQueueRunner {
  let backoffs = new WeakMap<QueuedWrite, { delayMs: number; dueAt: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  const getDueTime = (write: QueuedWrite): number => backoffs.get(write)?.dueAt ?? 0;
  const listWrites = (): QueuedWrite[] =>
    queuedWrites.listRecords().filter((write) => write.kind === sender.kind);

  function scheduleSend(): void {
    clearTimeout(timer);
    if (isSending || isStopped || !sender.canSend()) return;
    const dueAt = listWrites().reduce((time, write) => Math.min(time, getDueTime(write)), Infinity);
    if (dueAt !== Infinity) timer = setTimeout(sendDueWrites, Math.max(0, dueAt - Date.now()));
  }

  async function sendDueWrites(): Promise<void> {
    isSending = true;
    const dueWrites = listWrites().filter((write) => getDueTime(write) <= Date.now());
    await flushRows();
    for (const chunk of splitIntoChunks(dueWrites, sender.batchSize)) {
      const batch = chunk.filter(isStillQueued);
      if (batch.length > 0 && !isStopped && sender.canSend()) await sendBatch(batch);
    }
    isSending = false;
    scheduleSend();
  }

  async function sendBatch(batch: QueuedWrite[]): Promise<void> {
    const recordKeys = batch.map((write) => write.recordKey);
    try {
      await sender.sendRecords(recordKeys);
    } catch (error) {
      if (!isRefusal(error)) return batch.forEach(extendBackoff);
      if (batch.some(isStillQueued)) sender.reportRefusal(recordKeys, error);
    }
    await queuedWrites.deleteRecords(batch.filter(isStillQueued).map(getWriteKey));
  }

  function extendBackoff(write: QueuedWrite): void {
    const previousDelayMs = backoffs.get(write)?.delayMs;
    const delayMs = previousDelayMs
      ? Math.min(2 * previousDelayMs, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
    backoffs.set(write, { delayMs, dueAt: Date.now() + delayMs });
  }

  const unsubscribe = queuedWrites.useRecords.subscribe(scheduleSend);
  scheduleSend();
  return {
    retryNow() {
      backoffs = new WeakMap();
      scheduleSend();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
