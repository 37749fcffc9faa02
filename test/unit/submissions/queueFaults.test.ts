import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { buildSubmitRequest } from '../../factories/submission';
import { QueueFixture } from './queueFixture';

let queue: QueueFixture;

beforeEach(() => {
  queue = new QueueFixture();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('an app that is killed during a send', () => {
  beforeEach(async () => {
    queue.server.mode = 'slow';
    await queue.submit();
    queue.server.mode = 'ok';
  });

  it('repeats the same request at the next launch', async () => {
    await queue.restart();

    const [firstRequest, secondRequest] = queue.server.requests;
    expect(secondRequest).toEqual(firstRequest);
    expect(queue.items).toMatchObject([{ status: 'sent' }]);
  });

  it('shows the item as queued after an offline launch', async () => {
    queue.network.setOnline(false);

    await queue.restart();

    expect(queue.items).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
  });
});

describe('full storage', () => {
  it('rejects a submission, sends nothing and keeps its draft', async () => {
    const request = buildSubmitRequest();
    await queue.service.saveDraft(request.draft);
    queue.storage.isFull = true;

    await expect(queue.service.submit(request)).rejects.toThrow('full');

    expect(queue.server.requests).toEqual([]);
    expect(await queue.service.findDraft({})).toEqual(request.draft);
  });

  it('still delivers a queued item, and records it once there is room', async () => {
    queue.network.setOnline(false);
    await queue.submit();
    queue.storage.isFull = true;
    queue.network.setOnline(true);

    await queue.service.sendDueSubmissions();
    expect(queue.server.submissions.size).toBe(1);

    queue.storage.isFull = false;
    await queue.advanceTime(MINUTE);
    expect(queue.items).toMatchObject([{ status: 'sent' }]);
  });
});

describe('malformed storage', () => {
  it('sends the items beside a malformed one', async () => {
    queue.network.setOnline(false);
    const { id } = await queue.submit();
    const record = JSON.parse(queue.storage.items.get('submissions') ?? '');
    record.value.unshift(null, { ...record.value[0], id: 'other', body: 7 });
    queue.storage.items.set('submissions', JSON.stringify(record));
    queue.network.setOnline(true);

    await queue.restart();

    expect(queue.items).toMatchObject([{ id, status: 'sent' }]);
  });

  it('accepts submissions after a truncated record', async () => {
    queue.storage.items.set('submissions', '{"version":1,"value":[{"id"');

    await queue.submit();

    expect(queue.items).toMatchObject([{ status: 'sent' }]);
  });
});
