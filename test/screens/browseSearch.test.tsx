import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { getRowNames, getSearchField, typeSearch } from '../helpers/browse';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';

const snapshot = buildSnapshot([
  buildPlace({ name: 'Beef House' }),
  buildPlace({ name: 'Shawarma Stop' }),
]);

async function submitSearch(text: string) {
  await typeSearch(text);
  fireEvent(getSearchField(), 'submitEditing');
  await advanceTimers();
}

test('searches once, 150 ms after the last keystroke', async () => {
  const { services } = await renderApp({ snapshot });
  const findPlaces = jest.spyOn(services.directory.repository, 'findPlaces');

  for (const text of ['be', 'bee', 'beef']) {
    fireEvent.changeText(getSearchField(), text);
    await advanceTimers(148);
  }
  expect(findPlaces).not.toHaveBeenCalled();
  await advanceTimers(4);

  expect(findPlaces.mock.calls.map(([query]) => query.text)).toEqual(['beef']);
});

test('a slow earlier query does not replace a later one', async () => {
  const { repository } = (await renderApp({ snapshot })).services.directory;
  const { findPlaces } = repository;
  jest
    .spyOn(repository, 'findPlaces')
    .mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 5000));
      return findPlaces(...args);
    });

  await typeSearch('beef');
  await typeSearch('shawarma');
  await advanceTimers(10_000);

  expect(getRowNames()).toEqual(['Shawarma Stop']);
});

test('says when it corrects a typo', async () => {
  await renderApp({ snapshot });

  await typeSearch('shwarma');

  expect(screen.getByText('Showing results for “shawarma”')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['Shawarma Stop']);
});

test('shows recent searches instead of results under 2 characters', async () => {
  await renderApp({ snapshot });
  await submitSearch('beef');

  await typeSearch('b');

  expect(screen.getByRole('button', { name: 'beef' })).toBeOnTheScreen();
  expect(getRowNames()).toEqual([]);
});

test('runs a recent search when it is pressed', async () => {
  await renderApp({ snapshot });
  await submitSearch('beef');
  await typeSearch('');

  await pressButton('beef');

  expect(getRowNames()).toEqual(['Beef House']);
});

test('removes one recent search', async () => {
  await renderApp({ snapshot });
  await submitSearch('beef');
  await submitSearch('stop');
  await typeSearch('');

  await pressButton('Remove beef from recent searches');

  expect(screen.queryByRole('button', { name: 'beef' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'stop' })).toBeOnTheScreen();
});

test('remembers a search whose result is opened', async () => {
  const { services } = await renderApp({ snapshot });
  await typeSearch('be');
  await typeSearch('beef');

  await pressButton(/Beef House/);

  expect(services.recentSearches.store.getState()).toMatchObject([
    { text: 'beef' },
  ]);
});

test('suggests only searches that have results', async () => {
  await renderApp({
    snapshot: buildSnapshot([buildPlace({ name: 'Biryani Point' })]),
  });

  await typeSearch('');

  expect(screen.getByRole('button', { name: 'biryani' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'pastil' }),
  ).not.toBeOnTheScreen();
});

test('closing the search returns to the whole list', async () => {
  await renderApp({ snapshot });
  await typeSearch('b');

  await pressButton('Close search');

  expect(getRowNames()).toEqual(['Beef House', 'Shawarma Stop']);
});
