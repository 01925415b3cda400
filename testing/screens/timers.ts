import { act } from '@testing-library/react-native';

import { flushPromises } from '../createTestStore';

const FRAME_DURATION_MS = 16;
const MAX_ANIMATION_DURATION_MS = 1000;

/** Runs the timers that are due within `durationMs`, and renders their results. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
  });
}

/** Finishes the work that waits for promises or for the next animation frame. */
export function flushUpdates(): Promise<void> {
  return advanceTime(FRAME_DURATION_MS);
}

export function finishAnimations(): Promise<void> {
  return advanceTime(MAX_ANIMATION_DURATION_MS);
}
