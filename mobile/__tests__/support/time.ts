import { act } from '@testing-library/react-native';

/** Lets so many milliseconds go by on the test's clock, rendering along the way. */
export async function pass(ms) {
  const steps = 10;
  for (let step = 0; step < steps; step++)
    await act(() => jest.advanceTimersByTimeAsync(ms / steps));
}
