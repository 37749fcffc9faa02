import { act, screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { pressButton } from '../helpers/pressButton';
import { launchApp, renderApp } from '../helpers/renderApp';
import {
  consentAndSubmit,
  submitNewPlace,
  typeInto,
} from '../helpers/submissionForm';

it('restores the text after the app is killed', async () => {
  const app = await renderApp();
  await pressButton('Add');
  await typeInto('Name', 'Pastil sa');

  app.unmount();
  await launchApp(app.device);
  await pressButton('Add');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pastil sa');
  expect(screen.getByText('Your draft is back')).toBeOnTheScreen();
});

it('keeps the drafts of different places apart', async () => {
  const app = await renderApp();
  const targets = [{}, { placeId: 'ranao' }, { placeId: 'satti' }];
  for (const [index, target] of targets.entries()) {
    await app.navigate('SubmissionForm', target);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    await typeInto('Note', `Note ${index}`);
    await pressButton('Back');
  }

  for (const [index, target] of targets.entries()) {
    await app.navigate('SubmissionForm', target);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(`Note ${index}`);
    await pressButton('Back');
  }
});

it('keeps the version and the values that a correction started from', async () => {
  const place = buildPlace({ address: 'Old Street' });
  const app = await renderApp({ snapshot: buildSnapshot([place]) });
  await app.navigate('SubmissionForm', { placeId: place.id });
  await typeInto('City or town', 'Pasay');
  await pressButton('Back');
  app.device.server.snapshot = buildSnapshot(
    [{ ...place, address: 'New Street' }],
    { version: 2 },
  );
  await act(() => app.services.directory.checkForUpdate({ force: true }));

  await app.navigate('SubmissionForm', { placeId: place.id });
  await consentAndSubmit();

  expect([...app.device.server.submissions.values()]).toMatchObject([
    { directoryVersion: 1, payload: { city: 'Pasay', address: 'Old Street' } },
  ]);
});

it('returns to the listed values when the draft is discarded', async () => {
  const app = await renderApp();
  await app.navigate('SubmissionForm', { placeId: 'satti' });
  await typeInto('Name', 'Satti Corner 2');

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Satti Corner');
  expect(app.services.submissions.draftStore.getState()).toEqual([]);
});

it('stores no draft of a form that is back at its start', async () => {
  const app = await renderApp();
  await pressButton('Add');
  await typeInto('Name', 'P');

  await typeInto('Name', '');

  expect(app.services.submissions.draftStore.getState()).toEqual([]);
});

it('starts empty after a submission', async () => {
  await renderApp();
  await submitNewPlace();
  await pressButton('Back');

  await pressButton('Add');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('warns when the draft cannot be stored', async () => {
  const app = await renderApp();
  await pressButton('Add');
  app.device.storage.isFull = true;

  await typeInto('Name', 'Pastil sa');

  expect(screen.getByText(/Couldn’t save your draft/)).toBeOnTheScreen();
});

it('continues a draft from My submissions', async () => {
  const app = await renderApp();
  await app.navigate('SubmissionForm', { placeId: 'satti' });
  await typeInto('Note', 'It moved.');
  await pressButton('Back');
  await app.navigate('MySubmissions');

  await pressButton('Continue the draft of Satti Corner');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('It moved.');
});
