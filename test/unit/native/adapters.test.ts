import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import Config from 'react-native-config';
import { appStateMonitor } from '../../../src/adapters/appStateMonitor';
import { readBuildConfig } from '../../../src/adapters/buildConfig';
import { createNetInfoMonitor } from '../../../src/adapters/netInfoMonitor';
import { systemLinkOpener } from '../../../src/adapters/systemLinkOpener';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-config', () => ({}));

afterEach(() => jest.clearAllMocks());

describe('systemLinkOpener', () => {
  it.each(['https://example.ph', 'tel:+639175550100', 'geo:0,0?q=14.6,121'])(
    'opens %s',
    async url => {
      await systemLinkOpener.openUrl(url);
      expect(Linking.openURL).toHaveBeenCalledWith(url);
    },
  );

  it.each([
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'intent://x',
    'http://example.ph',
    'sms:1?body=https://example.ph',
    'example.ph',
  ])('refuses %s', async url => {
    await expect(systemLinkOpener.openUrl(url)).rejects.toThrow('scheme');
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
    await expect(systemLinkOpener.openUrl('tel:1')).rejects.toThrow('handler');
  });
});

describe('createNetInfoMonitor', () => {
  const createState = (isConnected: boolean | null) =>
    ({ isConnected, isInternetReachable: false } as NetInfoState);

  it('disables the reachability probe', () => {
    createNetInfoMonitor();
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
    jest.mocked(NetInfo.refresh).mockResolvedValue(createState(isConnected));
    expect(await createNetInfoMonitor().isOnline()).toBe(expected);
  });

  it('omits an event that repeats the previous state', () => {
    const listener = jest.fn();
    createNetInfoMonitor().subscribe(listener);
    const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    [true, true, false, false, true].map(createState).forEach(emit);

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('appStateMonitor', () => {
  it('calls the listener only when the app becomes active', () => {
    const listener = jest.fn();
    appStateMonitor.subscribe(listener);
    const [, emit] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    (['inactive', 'background', 'active'] as const).forEach(emit);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('readBuildConfig', () => {
  it('treats an empty Mapbox token as absent', () => {
    Config.API_BASE_URL = 'https://api.example.ph';
    Config.MAPBOX_ACCESS_TOKEN = '';
    expect(readBuildConfig()).toEqual({ apiBaseUrl: 'https://api.example.ph' });
  });

  it('names the missing API address', () => {
    Config.API_BASE_URL = undefined;
    expect(readBuildConfig).toThrow('API_BASE_URL is not set');
  });
});
