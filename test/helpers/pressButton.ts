import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

/** Presses the button with the accessible name `name` and renders the result. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}
