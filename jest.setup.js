const { configure } = require('@testing-library/react-native');
const { View } = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The native initializer throws under Jest.
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }));

jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const reanimated = require('react-native-reanimated/mock');
  // The stock shared value is recreated at each render, and lacks the listeners that sheets add.
  const createSharedValue = (value) => ({
    value,
    addListener() {},
    removeListener() {},
    get() {
      return this.value;
    },
    set(update) {
      this.value = typeof update === 'function' ? update(this.value) : update;
    },
  });
  return {
    ...reanimated,
    useReducedMotion: () => false,
    useSharedValue: (value) => useState(() => createSharedValue(value))[0],
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A dropdown renders its list only after it has measured itself.
View.prototype.measureInWindow = (callback) => callback(0, 0, 320, 48);

// This is fake time. It covers the automatic retries of a query or an upload.
configure({ asyncUtilTimeout: 5000 });

// Each test gets a new clock. React keeps the queueMicrotask that it finds at import, so Jest's
// enableGlobally would leave its updates on an earlier clock.
beforeEach(() =>
  jest.useFakeTimers({
    now: Date.parse('2027-01-11T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  }),
);
