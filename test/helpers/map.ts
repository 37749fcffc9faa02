import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

export const MAP_SIZE = { width: 390, height: 520 };

/** Gives each map on the screen a size. Jest has no layout, and a map needs one. */
export async function layOutMaps(): Promise<void> {
  for (const frame of screen.getAllByTestId('map-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: MAP_SIZE } });
  }
  await advanceTimers();
}
