import { act, screen } from '@testing-library/react-native';
import * as locality from '../../src/domain/locality';
import { pressButton } from '../helpers/pressButton';
import { launchApp, renderApp } from '../helpers/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('error boundary', () => {
  async function openFailingScreen() {
    const app = await renderApp();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatLocality = jest
      .spyOn(locality, 'formatLocality')
      .mockImplementation(() => {
        throw new TypeError('amina@example.ph');
      });
    await app.navigate('PlaceDetail', { placeId: 'ranao' });
    return { ...app, formatLocality };
  }

  it('shows the screen again after Try again', async () => {
    const { formatLocality } = await openFailingScreen();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    formatLocality.mockRestore();

    await pressButton('Try again');

    expect(
      screen.getByRole('heading', { name: 'Ranao Palapa Kitchen' }),
    ).toBeOnTheScreen();
  });

  it('returns to the previous screen after Back', async () => {
    await openFailingScreen();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('shares the error without its message', async () => {
    const { device } = await openFailingScreen();

    await pressButton('Share crash log');

    expect(device.textSharer.sharedTexts[0]).toMatch(
      /^2027-01-11 1\.0\.0 TypeError\n {2}at /,
    );
    expect(device.textSharer.sharedTexts[0]).not.toContain('amina');
  });
});

describe('crash log page', () => {
  async function openLogAfterRestart() {
    const { device, services, unmount } = await renderApp();
    await act(() => services.reportError(new RangeError()));
    unmount();
    await (await launchApp(device)).navigate('CrashLog');
    return device;
  }

  it('shares an error of an earlier launch', async () => {
    const device = await openLogAfterRestart();

    await pressButton('Share crash log');

    expect(device.textSharer.sharedTexts[0]).toContain('RangeError');
  });

  it('is empty after Clear log', async () => {
    await openLogAfterRestart();

    await pressButton('Clear log');

    expect(screen.getByText('No crashes recorded')).toBeOnTheScreen();
  });
});
