import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';

import { layOutMaps } from '../helpers/map';
import { pressButton, pressControl } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';
import {
  consentAndSubmit,
  fillRequiredFields,
  toggleConsent,
  typeInto,
} from '../helpers/submissionForm';

let app: Awaited<ReturnType<typeof renderApp>>;

function getSentBodies() {
  return [...app.device.server.submissions.values()];
}

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Add');
});

it('closes the keyboard, which would cover the hours sheet', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Choose days and times');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('errors', () => {
  it('appear for every missing field at once', async () => {
    await pressControl('checkbox', 'All halal');

    await pressButton('Submit');

    expect(screen.getAllByRole('alert')).toHaveLength(5);
    expect(
      screen.getByText('Say where you saw or heard this'),
    ).toBeOnTheScreen();
  });

  it('move the focus to the first invalid field on the screen', async () => {
    await fillRequiredFields('Masjid Al-Huda', 'mosque');
    await typeInto('Phone', '555-0100');
    await typeInto('Dhuhr', '12:33 AM');
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressButton('Submit');

    expect(focus.mock.contexts).toMatchObject([
      { props: { 'aria-label': 'Dhuhr' } },
    ]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter a time from 11:00 AM to 3:30 PM',
    );
  });

  it('disappear when the field is corrected', async () => {
    await fillRequiredFields('');
    await consentAndSubmit();

    await typeInto('Name', 'Pastil sa Kanto');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('no longer ask for a source once the last claim is removed', async () => {
    await fillRequiredFields();
    await pressControl('checkbox', 'All halal');
    await consentAndSubmit();

    await pressControl('checkbox', 'All halal');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('queues one item for a double tap', async () => {
  await fillRequiredFields();
  await toggleConsent();
  const submitButton = screen.getByRole('button', { name: 'Submit' });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await advanceTimers();

  expect(getSentBodies()).toHaveLength(1);
  expect(screen.getAllByText('Pastil sa Kanto')).toHaveLength(1);
});

it('stays open with its text when storage is full', async () => {
  await fillRequiredFields();
  app.device.storage.isFull = true;

  await consentAndSubmit();

  expect(
    screen.getByText('Couldn’t save. Free some storage and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pastil sa Kanto');
  expect(getSentBodies()).toEqual([]);
});

it('submits after a failed attempt once storage has room', async () => {
  await fillRequiredFields();
  app.device.storage.isFull = true;
  await consentAndSubmit();
  app.device.storage.isFull = false;

  await pressButton('Submit');

  expect(getSentBodies()).toHaveLength(1);
});

it('doubts an unassigned phone number but sends it', async () => {
  await fillRequiredFields();
  await typeInto('Phone', '0917 555 010');
  await advanceTimers();
  expect(screen.getByText(/Please check it/)).toBeOnTheScreen();

  await consentAndSubmit();

  expect(getSentBodies()).toMatchObject([
    { payload: { phone: '0917 555 010' } },
  ]);
});

it('keeps only the later of "All halal" and "Halal options"', async () => {
  await pressControl('checkbox', 'All halal');

  await pressControl('checkbox', 'Halal options');

  expect(screen.getByRole('checkbox', { name: 'All halal' })).not.toBeChecked();
});

it('sends fixed, offset and second Jumu’ah times', async () => {
  await fillRequiredFields('Masjid Al-Huda', 'mosque');
  await typeInto('Isha', '7.30');
  await pressButton('Maghrib: Clock time. Switch');
  await typeInto('Maghrib', '5');
  await pressButton("Add another Jumu'ah");
  await typeInto("Jumu'ah 2", '115');

  await consentAndSubmit();

  expect(getSentBodies()[0]?.iqamahTimes).toEqual([
    { prayer: 'maghrib', offsetMinutes: 5 },
    { prayer: 'isha', time: '19:30' },
    { prayer: 'jumuah', sessionIndex: 1, time: '13:15' },
  ]);
});

it('shows how it read a typed time', async () => {
  await fillRequiredFields('Masjid Al-Huda', 'mosque');
  await typeInto('Isha', '730');

  fireEvent(screen.getByLabelText('Isha'), 'blur');
  await advanceTimers();

  expect(screen.getByLabelText('Isha')).toHaveDisplayValue('7:30 PM');
});

it('sends the pin that was placed on the map', async () => {
  await fillRequiredFields();
  await pressButton('Place the pin on the map');
  await layOutMaps();
  const center = { lat: 14.59581, lng: 120.98532 };
  act(() => app.device.map.props?.onCameraChange?.({ center, zoom: 16 }));
  await pressButton('Use this spot');

  await consentAndSubmit();

  expect(getSentBodies()).toMatchObject([{ payload: center }]);
});

describe('the hours sheet', () => {
  beforeEach(() => pressButton('Choose days and times'));

  it('writes days and times in OpenStreetMap’s syntax', async () => {
    await pressControl('checkbox', 'Sun');
    await typeInto('Opens', '8');
    await typeInto('Closes', '9.30');

    await pressButton('Use these hours');

    expect(screen.getByLabelText('Opening hours')).toHaveDisplayValue(
      'Mo-Sa 08:00-21:30',
    );
    expect(screen.getByText(/Mon – Sat: 8:00 AM – 9:30 PM/)).toBeOnTheScreen();
  });

  it('offers a keyboard with the letters of AM and PM', () => {
    expect(screen.getByLabelText('Closes')).toHaveProp(
      'keyboardType',
      'numbers-and-punctuation',
    );
  });

  it('asks for a missing time', async () => {
    await typeInto('Opens', '8');

    await pressButton('Use these hours');

    expect(screen.getByText('Enter a time such as 9:00 PM')).toBeOnTheScreen();
  });

  it('writes 24/7', async () => {
    await pressControl('switch', 'Open 24 hours, every day');

    await pressButton('Use these hours');

    expect(screen.getByLabelText('Opening hours')).toHaveDisplayValue('24/7');
  });
});
