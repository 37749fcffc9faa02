import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FakeApiMode } from '../../dev/fakes/FakeApiServer';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';
import { submitNewPlace, typeInto } from '../helpers/submissionForm';

async function submitInMode(mode: FakeApiMode) {
  const app = await renderApp();
  app.device.server.mode = mode;
  await submitNewPlace('Pastil sa Kanto');
  return app;
}

it('offers the form when it is empty', async () => {
  const app = await renderApp();
  await app.navigate('MySubmissions');

  await pressButton('Add a place');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('says when the next attempt is due', async () => {
  await submitInMode('failing');

  expect(
    screen.getByText('Try 1 of 5 didn’t get through. Next try in 1 min.'),
  ).toBeOnTheScreen();
});

it('says why an item failed after five attempts', async () => {
  const { device } = await submitInMode('offline');

  for (const minutes of [1, 5, 30, 30]) {
    device.clock.advance(minutes * millisecondsInMinute);
    act(() => device.foreground.enterForeground());
    await advanceTimers();
  }

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(
    screen.getByText('We couldn’t reach the server after 5 tries.'),
  ).toBeOnTheScreen();
});

describe('a refused item', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await submitInMode('refusing');
    app.device.server.mode = 'ok';
  });

  it('names the refused field', () => {
    expect(
      screen.getByText('The server didn’t accept it. Please check: Name.'),
    ).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    await pressButton('Retry: Pastil sa Kanto');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('is replaced by its edit, under a new id', async () => {
    const [refusedItem] = app.services.submissions.store.getState();
    await pressButton('Edit: Pastil sa Kanto');
    await typeInto('Name', 'Pastil sa Kanto Dos');

    await pressButton('Submit');

    expect(app.services.submissions.store.getState()).toMatchObject([
      { name: 'Pastil sa Kanto Dos', status: 'sent' },
    ]);
    expect(app.device.server.submissions.has(refusedItem!.id)).toBe(false);
  });

  it('keeps its id when its edit changes nothing', async () => {
    const [refusedItem] = app.services.submissions.store.getState();
    await pressButton('Edit: Pastil sa Kanto');

    await pressButton('Submit');

    expect([...app.device.server.submissions.keys()]).toEqual([
      refusedItem!.id,
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete: Pastil sa Kanto');

    await pressButton('Delete');

    expect(screen.getByText('No submissions yet')).toBeOnTheScreen();
  });
});
