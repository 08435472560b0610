import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** Advances the fake clock, and renders the updates that this causes. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the timers that `promise` waits on, such as retry delays, and returns its outcome. */
export async function settleWithTimers<Value>(promise: Promise<Value>): Promise<Value> {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}
