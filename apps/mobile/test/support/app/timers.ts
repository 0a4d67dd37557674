import { act } from '@testing-library/react-native';

/** The longest chain of a response, its render and the next request: position, sights, details, photo. */
const UPDATE_ROUND_COUNT = 5;

/** Runs `callback`, such as an event of a fake service, and renders everything that follows from it. */
export async function flushUpdates(callback: () => unknown = () => undefined) {
  await act(async () => callback());
  for (let roundIndex = 0; roundIndex < UPDATE_ROUND_COUNT; roundIndex++) {
    // TanStack Query notifies its observers from a timer.
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function advanceTime(durationMs: number) {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}
