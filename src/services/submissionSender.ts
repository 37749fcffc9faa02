import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import { ApiStatusError, type ApiClient } from '../api/client';
import {
  getRemainingDelay,
  isPending,
  markAttemptFailed,
  markSent,
  type SendFailure,
  type Submission,
  type UnsentSubmission,
} from '../domain/submission/queue';
import type { Clock } from '../ports/Clock';
import type { ErrorReporter } from '../ports/ErrorReporter';
import type { NetworkMonitor } from '../ports/NetworkMonitor';
import type { StoredRecord } from '../storage/storedRecord';

export interface SubmissionSenderDependencies {
  api: Pick<ApiClient, 'postSubmission'>;
  clock: Clock;
  network: NetworkMonitor;
  reportError: ErrorReporter;
}

function classifyFailure(error: unknown, failedAt: number): SendFailure {
  if (!(error instanceof ApiStatusError)) {
    return { reason: 'unreachable', invalidFields: [], failedAt };
  }
  const isRefusal = error.status >= 400 && error.status < 500;
  const reason = isRefusal ? 'refused' : 'serverError';
  return { reason, invalidFields: error.invalidFields, failedAt };
}

export function createSubmissionSender(
  queue: StoredRecord<Submission[]>,
  { api, clock, network, reportError }: SubmissionSenderDependencies,
) {
  const mutex = new Mutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // A failed write does not stop the send. The item stays pending in storage,
  // and the server ignores the repeated id.
  async function replaceItem(replacement: Submission): Promise<void> {
    await queue
      .update(items =>
        items.map(item => (item.id === replacement.id ? replacement : item)),
      )
      .catch(reportError);
  }

  async function attemptSend(item: UnsentSubmission): Promise<Submission> {
    try {
      await api.postSubmission(item.body);
      return markSent(item, clock.now());
    } catch (error) {
      const failure = classifyFailure(error, clock.now());
      const isOffline =
        failure.reason === 'unreachable' && !(await network.isOnline());
      return isOffline
        ? { ...item, status: 'queued' }
        : markAttemptFailed(item, failure);
    }
  }

  async function sendIfDue(id: string): Promise<void> {
    const isOnline = await network.isOnline();
    // The item is read again because it can be deleted during an earlier send.
    const item = (await queue.read()).find(candidate => candidate.id === id);
    if (!item || !isPending(item)) {
      return;
    }
    if (isOnline && getRemainingDelay(item, clock.now()) === 0) {
      await replaceItem({ ...item, status: 'sending' });
      await replaceItem(await attemptSend(item));
    } else if (item.status === 'sending') {
      // Only this function sends, so the status was left by a killed process.
      await replaceItem({ ...item, status: 'queued' });
    }
  }

  async function scheduleRetry(): Promise<void> {
    clearTimeout(retryTimer);
    // An item that is still due could not be updated; 0 would retry it in a loop.
    const delays = (await queue.read())
      .filter(isPending)
      .map(
        item => getRemainingDelay(item, clock.now()) || millisecondsInMinute,
      );
    if (delays.length > 0 && (await network.isOnline())) {
      retryTimer = setTimeout(sendDueSubmissions, Math.min(...delays));
    }
  }

  /** Sends the due items one at a time, oldest first. Never rejects. */
  function sendDueSubmissions(): Promise<void> {
    return mutex
      .runExclusive(async () => {
        for (const { id } of (await queue.read()).filter(isPending)) {
          await sendIfDue(id);
        }
        await scheduleRetry();
      })
      .catch(reportError);
  }

  return { sendDueSubmissions };
}
