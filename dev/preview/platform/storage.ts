import type { KeyValueStorage } from '../../../src/platform/platform';

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${prefix}.${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${prefix}.${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${prefix}.${key}`)),
  };
}
