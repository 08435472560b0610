import { setGenericPassword } from 'react-native-keychain';
import { keystore } from '../keystore';

// The library holds one credential per service, and returns false for an empty service.
jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => credentials.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentials.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentials.set(service, { username, password });
      return { service };
    }),
  };
});

test('each key keeps its own value', async () => {
  await keystore.setItem('deviceId', 'device-1');
  await keystore.setItem('token', 'token-1');

  expect(await keystore.getItem('deviceId')).toBe('device-1');
  expect(await keystore.getItem('token')).toBe('token-1');
});

test('a removed key reads as null', async () => {
  await keystore.setItem('token', 'token-1');

  await keystore.removeItem('token');

  expect(await keystore.getItem('token')).toBeNull();
});

test('a value cannot be restored to another phone', async () => {
  await keystore.setItem('token', 'token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keystore.setItem('token', 'token-1')).rejects.toThrow(
    'refused to store key "token"',
  );
});
