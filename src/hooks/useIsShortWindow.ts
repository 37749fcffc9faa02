import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 620;

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
