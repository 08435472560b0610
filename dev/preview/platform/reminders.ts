import type { Reminders } from '../../../src/platform/platform';

const STORAGE_KEY = 'reminders';

/**
 * Records the reminders in localStorage instead of showing them. To press one, run
 * `dispatchEvent(new CustomEvent('reminderpress', { detail: requestId }))` in the console.
 */
export const reminders: Reminders = {
  requestPermission: () => Promise.resolve(),
  replaceAll: (scheduled) =>
    Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(scheduled))),
  cancelAll: () => Promise.resolve(localStorage.removeItem(STORAGE_KEY)),
  subscribeToPress(listener) {
    const handlePress = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('reminderpress', handlePress);
    return () => window.removeEventListener('reminderpress', handlePress);
  },
};
