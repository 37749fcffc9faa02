import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  POSITION_TIMEOUT_MS,
  type PositionFailure,
  type PositionProvider,
  type PositionResult,
} from '../ports/PositionProvider';

// Android's default accepts a cached position of any age.
const MAX_POSITION_AGE_MS = 60_000;
// Both platforms report 2 km or more under an approximate-only permission.
const APPROXIMATE_ACCURACY_METERS = 1000;
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

function getFailure({ code }: GeolocationError): PositionFailure {
  if (code === PERMISSION_DENIED) {
    return 'denied';
  }
  // iOS reports disabled services as denied, and uses this code for "no fix".
  return code === POSITION_UNAVAILABLE && Platform.OS === 'android'
    ? 'unavailable'
    : 'timeout';
}

function readPosition(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
          isApproximate: coords.accuracy >= APPROXIMATE_ACCURACY_METERS,
        }),
      error => resolve({ status: getFailure(error) }),
      {
        enableHighAccuracy,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

/** GPS fails indoors and the network provider offline, so the first fix wins. */
function readFromBothProviders(): Promise<PositionResult> {
  const reads = [readPosition(true), readPosition(false)] as const;
  return new Promise(resolve => {
    for (const read of reads) {
      read.then(result => result.status === 'found' && resolve(result));
    }
    Promise.all(reads).then(([gpsResult]) => resolve(gpsResult));
  });
}

async function getAndroidPosition(): Promise<PositionResult> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  // Asking again after an approximate-only grant would prompt on every request.
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    const grants = await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    if (grants[ACCESS_COARSE_LOCATION] !== 'granted') {
      return { status: 'denied' };
    }
  }
  return (await PermissionsAndroid.check(ACCESS_FINE_LOCATION))
    ? readFromBothProviders()
    : readPosition(false);
}

export function createGeolocationPositionProvider(): PositionProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores `timeout`.
    locationProvider: 'android',
  });
  let firstAuthorization: Promise<unknown> | undefined;

  async function getIosPosition(): Promise<PositionResult> {
    // Waiting here keeps the dialog's time out of the timeout. The callbacks fire
    // only on a change of authorization, so a second call would never complete.
    firstAuthorization ??= new Promise<unknown>(resolve =>
      Geolocation.requestAuthorization(() => resolve(undefined), resolve),
    );
    await firstAuthorization;
    return readPosition(true);
  }

  return {
    getPosition: () =>
      (Platform.OS === 'android'
        ? getAndroidPosition()
        : getIosPosition()
      ).catch((): PositionResult => ({ status: 'timeout' })),
  };
}
