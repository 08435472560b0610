import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../network-status';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the library never polls its reachability URL', () => {
  createNetworkStatus();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
