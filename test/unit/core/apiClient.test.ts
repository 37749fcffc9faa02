import { FakeApiServer } from '../../../dev/fakes/FakeApiServer';
import { standInSnapshot } from '../../../dev/fakes/standInSnapshot';
import { createApiClient } from '../../../src/api/client';
import type { SubmissionBody } from '../../../src/domain/types';

const BASE_URL = 'https://api.example.ph';

const submission: SubmissionBody = {
  id: '7f1c5a52-7c0e-4c0b-9d57-3a8f0d1b2c34',
  kind: 'new',
  payload: { category: 'food', name: 'Satti Corner', province: 'Sulu' },
  consent: true,
  createdAt: '2027-01-11T10:42:00Z',
};

test('a call times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const server = new FakeApiServer(standInSnapshot);
  server.mode = 'slow';
  const onRejected = jest.fn();
  createApiClient(BASE_URL, server.fetch).getSnapshot().catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

test('a refusal carries the status and the invalid fields', async () => {
  const server = new FakeApiServer(standInSnapshot);
  server.mode = 'refusing';

  await expect(
    createApiClient(BASE_URL, server.fetch).postSubmission(submission),
  ).rejects.toMatchObject({
    status: 400,
    invalidFields: ['payload.name'],
  });
});

test.each(['<html>Log in to Wi-Fi</html>', '{}'])(
  'a captive portal that answers 200 with %s is not a receipt',
  async body => {
    const api = createApiClient(BASE_URL, async () => new Response(body));

    await expect(api.postSubmission(submission)).rejects.toThrow();
  },
);
