import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';
import {
  consentAndSubmit,
  fillRequiredFields,
  typeInto,
} from '../helpers/submissionForm';

let app: Awaited<ReturnType<typeof renderApp>>;

function getSentBodies() {
  return [...app.device.server.submissions.values()];
}

beforeEach(async () => {
  app = await renderApp();
});

it('asks which place when it starts from the Add button', async () => {
  await pressButton('Add');
  await pressControl('radio', 'Correction');
  await typeInto('Search by name or city', 'satti corner');

  await pressButton(/Satti Corner/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Satti Corner');
});

it('offers a new place when no listed one matches', async () => {
  await pressButton('Add');
  await pressControl('radio', 'Correction');
  await typeInto('Search by name or city', 'zzzzzz');

  await pressButton('Add a new place');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('is offered for a new place that resembles a listed one', async () => {
  await pressButton('Add');
  await fillRequiredFields('ranao palappa');

  await pressButton(/Ranao Palapa Kitchen/);

  expect(screen.getByRole('radio', { name: 'Correction' })).toBeChecked();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(
    'Ranao Palapa Kitchen',
  );
});

it('is no longer offered after "It’s a different place"', async () => {
  await pressButton('Add');
  await fillRequiredFields('ranao palappa');

  await pressButton('It’s a different place');

  expect(screen.queryByText('Is it already listed?')).toBeNull();
});

it('reports a closed place without showing its details', async () => {
  await app.navigate('SubmissionForm', { placeId: 'satti' });
  await pressControl('radio', 'It has closed');
  expect(screen.queryByLabelText('Name')).toBeNull();

  await consentAndSubmit();

  expect(getSentBodies()).toMatchObject([
    {
      kind: 'correction',
      placeId: 'satti',
      reportType: 'closed',
      payload: { name: 'Satti Corner' },
    },
  ]);
});

it('keeps edited details in sight beside a report', async () => {
  await app.navigate('SubmissionForm', { placeId: 'satti' });
  await typeInto('Name', 'Satti Corner 2');

  await pressControl('radio', 'No longer halal');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Satti Corner 2');
});

it('sends only the iqamah time that changed', async () => {
  await app.navigate('SubmissionForm', { placeId: 'salam', section: 'iqamah' });
  await typeInto('Isha', '7:45');

  await consentAndSubmit();

  expect(getSentBodies()[0]?.iqamahTimes).toEqual([
    { prayer: 'isha', time: '19:45' },
  ]);
});

it('asks to check the source of an added claim', async () => {
  await app.navigate('SubmissionForm', { placeId: 'ranao' });

  await pressControl('checkbox', 'Vegetarian');

  expect(screen.getByText(/You added a claim/)).toBeOnTheScreen();
});

it('stops asking for a change once a detail is changed', async () => {
  await app.navigate('SubmissionForm', { placeId: 'satti' });
  await consentAndSubmit();
  expect(screen.getByRole('alert')).toHaveTextContent(/Change a detail/);

  await typeInto('Address', '14 Sample Street');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says so when the place is no longer listed', async () => {
  await app.navigate('SubmissionForm', { placeId: 'removed' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
