import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getSearchField, typeSearch } from '../helpers/browse';
import { renderApp } from '../helpers/renderApp';

/** Returns a function that presses Android's back button and reports whether the app took it. */
async function renderOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  return async () => {
    const listeners = addEventListener.mock.calls.map(
      ([, listener]) => listener,
    );
    let isHandled = false;
    await act(async () => {
      isHandled = listeners.some(listener =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });
    return isHandled;
  };
}

afterEach(() => jest.restoreAllMocks());

it('closes a search instead of the app', async () => {
  const pressBack = await renderOnAndroid();
  await typeSearch('masjid');

  expect(await pressBack()).toBe(true);
  expect(getSearchField()).toHaveDisplayValue('');
});

it('leaves the app when no search is open', async () => {
  const pressBack = await renderOnAndroid();
  expect(await pressBack()).toBe(false);
});
