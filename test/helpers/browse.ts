import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressControl } from './pressButton';
import { advanceTimers } from './renderApp';

export function getSearchField() {
  return screen.getByPlaceholderText('Search food, mosques, cities');
}

export async function typeSearch(text: string): Promise<void> {
  fireEvent(getSearchField(), 'focus');
  fireEvent.changeText(getSearchField(), text);
  await advanceTimers();
}

export function pressNearMe(): Promise<void> {
  return pressControl('switch', 'Near me');
}

type Row = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles cells, so their order in the tree is not that on screen. */
function getListIndex(element: Row | null): number {
  return element ? element.props.index ?? getListIndex(element.parent) : 0;
}

/** Returns the texts of each rendered row, from the name to the last badge. */
export function getRowTexts(): string[][] {
  return screen
    .queryAllByTestId('place-row')
    .sort((a, b) => getListIndex(a) - getListIndex(b))
    .map(row =>
      within(row)
        .getAllByText(/./)
        .map(text =>
          text.children.filter(child => typeof child === 'string').join(''),
        ),
    );
}

export function getRowNames(): (string | undefined)[] {
  return getRowTexts().map(([name]) => name);
}
