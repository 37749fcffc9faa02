import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { name as appName } from '../../../app.json';
import { FakeApiServer } from '../../../dev/fakes/FakeApiServer';
import { standInSnapshot } from '../../../dev/fakes/standInSnapshot';
import { advanceTimers } from '../../helpers/renderApp';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    getChannels: async () => [],
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: {},
    }),
    getPowerManagerInfo: async () => ({}),
    getTriggerNotifications: jest.fn(async () => []),
    isBatteryOptimizationEnabled: async () => false,
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-config', () => ({
  API_BASE_URL: 'https://api.example.ph',
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('react-native-nitro-sqlite', () => {
  const { BetterSqliteDatabase } = require('../../fakes/BetterSqliteDatabase');
  const database = new BetterSqliteDatabase();
  return {
    open: () => ({
      executeAsync: async (sql: string, params?: unknown[]) => ({
        rows: {
          _array: sql.includes('temp_store')
            ? []
            : await database.query(sql, params),
        },
      }),
      executeBatchAsync: (commands: { query: string }[]) =>
        database.executeBatch(
          commands.map(command => ({ ...command, sql: command.query })),
        ),
    }),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const server = new FakeApiServer(standInSnapshot);
const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(request => server.fetch(request as Request));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const defaultErrorHandler = jest.fn();

beforeAll(() => {
  jest.useFakeTimers();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  require('../../../index');
});

it('downloads the directory in a background task, without a component tree', async () => {
  const [runTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall!;

  runTask({ taskId: 'refresh', timeout: false });
  await advanceTimers();

  const urls = fetchSpy.mock.calls.map(([request]) => (request as Request).url);
  expect(urls).toContain('https://api.example.ph/directory/snapshot');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

it('compares the pending alerts with the reminders after a delivery', async () => {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  jest.mocked(notifee.getTriggerNotifications).mockClear();

  await handleEvent({ type: EventType.DELIVERED, detail: {} });

  expect(notifee.getTriggerNotifications).toHaveBeenCalled();
});

it('registers an app that goes from Onboarding to the directory', async () => {
  const [name, getComponent] = registerComponent.mock.lastCall!;
  const Root = getComponent();

  render(<Root />);
  await advanceTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTimers();

  expect(name).toBe(appName);
  expect(
    screen.getByText(new RegExp(`${standInSnapshot.meta.placeCount} places`)),
  ).toBeOnTheScreen();
});

it('writes an uncaught error to the crash log', async () => {
  ErrorUtils.getGlobalHandler()(new RangeError('Invalid array length'), true);
  await advanceTimers();

  expect(await AsyncStorage.getItem('crashLog')).toContain('RangeError');
  expect(defaultErrorHandler).toHaveBeenCalled();
});
