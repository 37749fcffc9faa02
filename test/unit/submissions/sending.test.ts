import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { buildSubmitRequest } from '../../factories/submission';
import { QueueFixture } from './queueFixture';

const REQUEST_TIMEOUT_MS = 15_000;

let queue: QueueFixture;

beforeEach(() => {
  queue = new QueueFixture();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('sending', () => {
  it('sends queued items oldest first', async () => {
    queue.network.setOnline(false);
    const ids = [(await queue.submit()).id, (await queue.submit()).id];

    queue.network.setOnline(true);
    await queue.service.sendDueSubmissions();

    expect([...queue.server.submissions.keys()]).toEqual(ids);
    expect(queue.items.map(item => item.status)).toEqual(['sent', 'sent']);
  });

  it('sends an item once under concurrent triggers', async () => {
    await queue.service.submit(buildSubmitRequest());

    await Promise.all([
      queue.service.sendDueSubmissions(),
      queue.service.sendDueSubmissions(),
    ]);

    expect(queue.server.requests).toHaveLength(1);
  });

  it('removes the e-mail from the phone once the item is sent', async () => {
    await queue.submit({ email: 'amina@example.ph' });

    expect([...queue.storage.items.values()].join()).not.toContain('amina@');
  });

  it('fails at once on a refusal, and keeps the refused fields', async () => {
    queue.server.mode = 'refusing';

    await queue.submit();

    expect(queue.items).toMatchObject([
      {
        status: 'failed',
        lastFailure: { reason: 'refused', invalidFields: ['payload.name'] },
      },
    ]);
  });

  it('does not send an item that is deleted during an earlier send', async () => {
    queue.server.mode = 'slow';
    await queue.submit();
    await queue.submit();

    await queue.service.deleteAll();
    await queue.advanceTime(REQUEST_TIMEOUT_MS);

    expect(queue.server.requests).toHaveLength(1);
    expect(queue.items).toEqual([]);
  });
});

describe('backoff', () => {
  beforeEach(() => {
    queue.server.mode = 'failing';
  });

  it('retries after 1, 5, 30 and 30 minutes, and then fails', async () => {
    await queue.submit();
    const attemptMinutes = [];

    for (let minute = 1; minute <= 180; minute += 1) {
      const requestCount = queue.server.requests.length;
      await queue.advanceTime(MINUTE);
      if (queue.server.requests.length > requestCount) {
        attemptMinutes.push(minute);
      }
    }

    expect(attemptMinutes).toEqual([1, 6, 36, 66]);
    expect(queue.items).toMatchObject([{ status: 'failed', attemptCount: 5 }]);
  });

  it('counts a timeout as an attempt', async () => {
    queue.server.mode = 'slow';
    await queue.submit();

    await queue.advanceTime(REQUEST_TIMEOUT_MS);

    expect(queue.items).toMatchObject([
      {
        status: 'queued',
        attemptCount: 1,
        lastFailure: { reason: 'unreachable' },
      },
    ]);
  });

  it('uses no attempt while offline', async () => {
    queue.network.setOnline(false);
    await queue.submit();

    await queue.advanceTime(DAY);
    await queue.service.sendDueSubmissions();

    expect(queue.items).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
  });

  it('uses no attempt when the connection drops during a send', async () => {
    queue.server.mode = 'slow';
    await queue.submit();

    queue.network.setOnline(false);
    await queue.advanceTime(REQUEST_TIMEOUT_MS);

    expect(queue.items).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
  });

  it('keeps the deadline across a restart', async () => {
    await queue.submit();
    await queue.advanceTime(MINUTE / 2);

    await queue.restart();
    expect(queue.server.requests).toHaveLength(1);

    await queue.advanceTime(MINUTE / 2);
    expect(queue.server.requests).toHaveLength(2);
  });

  it.each([
    ['back', -365 * DAY],
    ['forward', 365 * DAY],
  ])('makes one attempt after the clock jumps %s', async (_name, jump) => {
    await queue.submit();

    queue.clock.advance(jump);
    await queue.service.sendDueSubmissions();
    await queue.service.sendDueSubmissions();

    expect(queue.items).toMatchObject([{ status: 'queued', attemptCount: 2 }]);
  });

  it('gives a retried item five new attempts', async () => {
    queue.server.mode = 'refusing';
    const { id } = await queue.submit();
    queue.server.mode = 'failing';

    await queue.service.retrySubmission(id);

    expect(queue.items).toMatchObject([{ status: 'queued', attemptCount: 1 }]);
  });
});
