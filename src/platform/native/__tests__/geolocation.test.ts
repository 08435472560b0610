import { PermissionsAndroid, Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import { geolocation } from '../geolocation';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

function createAndroidResult(fine, coarse = fine) {
  return { [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse };
}

const { requestPermission, grants, refusals } = Platform.select({
  ios: {
    requestPermission: GeolocationService.requestAuthorization,
    grants: ['granted'],
    refusals: ['denied', 'restricted', 'disabled'],
  },
  android: {
    requestPermission: jest.spyOn(PermissionsAndroid, 'requestMultiple'),
    grants: [createAndroidResult('granted'), createAndroidResult('denied', 'granted')],
    refusals: [createAndroidResult('denied'), createAndroidResult('never_ask_again')],
  },
});

beforeEach(() => {
  requestPermission.mockResolvedValue(grants[0]);
  GeolocationService.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 45.76, longitude: 4.86 } }),
  );
});

test.each(grants)('the permission result %j gives the position', async (result) => {
  requestPermission.mockResolvedValue(result);

  expect(await geolocation.getPosition()).toEqual({ status: 'found', lat: 45.76, lng: 4.86 });
});

test.each(refusals)('the permission result %j gives the status denied', async (result) => {
  requestPermission.mockResolvedValue(result);

  expect(await geolocation.getPosition()).toEqual({ status: 'denied' });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
  ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
  ['INTERNAL_ERROR', 'unavailable', -1],
])('the error %s gives the status %s', async (message, status, code) => {
  GeolocationService.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code, message }),
  );

  expect(await geolocation.getPosition()).toEqual({ status });
});

test('the search for a position has a 10 s timeout', async () => {
  await geolocation.getPosition();

  const [, , options] = GeolocationService.getCurrentPosition.mock.lastCall;
  expect(options.timeout).toBe(10_000);
});
