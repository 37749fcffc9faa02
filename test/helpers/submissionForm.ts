import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import { pressButton, pressControl } from './pressButton';
import { advanceTimers } from './renderApp';

export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Chooses `value` on the iOS wheel of the picker field named `label`. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  await pressButton('Done');
}

export async function fillRequiredFields(
  name = 'Pastil sa Kanto',
  category = 'food',
): Promise<void> {
  await pickValue('Category', category);
  await typeInto('Name', name);
  await pickValue('Province', 'Metro Manila');
}

export function toggleConsent(): Promise<void> {
  return pressControl('checkbox', en.contribute.consent);
}

export async function consentAndSubmit(): Promise<void> {
  await toggleConsent();
  await pressButton('Submit');
}

/** Submits a new place, starting from a tab and ending on My submissions. */
export async function submitNewPlace(name?: string): Promise<void> {
  await pressButton('Add');
  await fillRequiredFields(name);
  await consentAndSubmit();
}
