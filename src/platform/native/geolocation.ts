import { PermissionsAndroid, Platform } from 'react-native';
import GeolocationService, { type GeoOptions } from 'react-native-geolocation-service';
import type { Geolocation, PositionResult } from '../platform';

const PERMISSION_DENIED_CODE = 1;

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 10_000,
  maximumAge: 60_000,
  // Uses the operating system's provider instead of Google Play services.
  forceLocationManager: true,
};

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await GeolocationService.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 and later let the user grant the approximate position alone, which is enough.
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED);
}

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    GeolocationService.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        resolve({ status: code.valueOf() === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const geolocation: Geolocation = {
  async getPosition() {
    return (await requestPermission()) ? readPosition() : { status: 'denied' };
  },
};
