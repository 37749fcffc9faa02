import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { QueueFixture } from './queueFixture';

let queue: QueueFixture;

// Five submissions, ten minutes apart. The first was 50 minutes ago.
beforeEach(async () => {
  queue = new QueueFixture();
  for (let count = 0; count < 5; count += 1) {
    await queue.submit();
    queue.clock.advance(10 * MINUTE);
  }
});

it('blocks a sixth submission until the first is an hour old', async () => {
  expect(await queue.submit()).toMatchObject({
    status: 'limited',
    blockedMinutes: 10,
  });

  queue.clock.advance(10 * MINUTE);

  expect(await queue.submit()).toMatchObject({ status: 'queued' });
});

it('holds after every item is deleted and the app restarts', async () => {
  await queue.service.deleteAll();
  await queue.restart();

  expect(await queue.submit()).toMatchObject({ status: 'limited' });
});

it('blocks for at most an hour after the clock is set back', async () => {
  queue.clock.advance(-365 * DAY);
  expect(await queue.submit()).toMatchObject({ blockedMinutes: 60 });

  queue.clock.advance(60 * MINUTE);

  expect(await queue.submit()).toMatchObject({ status: 'queued' });
});
