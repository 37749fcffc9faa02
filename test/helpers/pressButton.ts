import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

/** Presses the control with the accessible name `name` and renders the result. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
