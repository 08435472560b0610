import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../platform';

function getServiceName(key: string): string {
  return `fr.galbe.app.${key}`;
}

export const keystore: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`keystore refused to store key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
