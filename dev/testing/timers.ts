import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** Advances the fake clock, and renders the updates that this causes. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
