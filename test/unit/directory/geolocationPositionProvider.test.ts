import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createGeolocationPositionProvider } from '../../../src/adapters/geolocationPositionProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

type Response = { accuracy: number } | { code: number } | 'pending';

function mockProviders(gps: Response, network: Response) {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((onPosition, onError, options) => {
      const response = options?.enableHighAccuracy ? gps : network;
      if (response === 'pending') {
        return;
      }
      if ('code' in response) {
        onError?.(response as never);
      } else {
        onPosition({
          coords: { latitude: 7, longitude: 124, ...response },
        } as never);
      }
    });
}

function getAndroidPosition(grantedPermissions: string[]) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission =>
      grantedPermissions.includes(permission),
    );
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [COARSE]: 'denied' } as never);
  return createGeolocationPositionProvider().getPosition();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('on Android', () => {
  test('a refused prompt is denied', async () => {
    expect(await getAndroidPosition([])).toEqual({ status: 'denied' });
  });

  test('an approximate-only grant uses the network provider, without a prompt', async () => {
    mockProviders({ code: 2 }, { accuracy: 2000 });
    expect(await getAndroidPosition([COARSE])).toEqual({
      status: 'found',
      coordinates: { lat: 7, lng: 124 },
      isApproximate: true,
    });
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test.each<[Response, Response, string]>([
    [{ accuracy: 5 }, 'pending', 'found'],
    ['pending', { accuracy: 40 }, 'found'],
    [{ code: 2 }, { accuracy: 40 }, 'found'],
    [{ code: 3 }, { code: 3 }, 'timeout'],
    [{ code: 2 }, { code: 2 }, 'unavailable'],
  ])('GPS %j and network %j give %s', async (gps, network, status) => {
    mockProviders(gps, network);
    expect(await getAndroidPosition([COARSE, FINE])).toMatchObject({ status });
  });
});

describe('on iOS', () => {
  test('the timeout starts only after the permission dialog', async () => {
    createGeolocationPositionProvider().getPosition();
    await new Promise(resolve => setImmediate(resolve));
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('a permission granted later in Settings works without a second dialog', async () => {
    jest
      .mocked(Geolocation.requestAuthorization)
      .mockImplementationOnce((_onGrant, onError) =>
        onError?.({ code: 1 } as never),
      );
    const provider = createGeolocationPositionProvider();
    mockProviders({ code: 1 }, 'pending');
    expect(await provider.getPosition()).toEqual({ status: 'denied' });
    mockProviders({ accuracy: 5 }, 'pending');
    expect(await provider.getPosition()).toMatchObject({
      status: 'found',
      isApproximate: false,
    });
  });
});
