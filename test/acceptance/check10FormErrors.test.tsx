import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';
import {
  consentAndSubmit,
  fillRequiredFields,
} from '../helpers/submissionForm';

it('acceptance check 10: an empty name shows an inline error and queues nothing', async () => {
  const { services } = await renderApp();
  await pressButton('Add');
  await fillRequiredFields('');

  await consentAndSubmit();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Enter a name of 2 to 120 characters/,
  );
  expect(services.submissions.store.getState()).toEqual([]);
});

it('acceptance check 10: unchecked consent shows an inline error and queues nothing', async () => {
  const { services } = await renderApp();
  await pressButton('Add');
  await fillRequiredFields();

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Tick the box to send this/,
  );
  expect(services.submissions.store.getState()).toEqual([]);
});
