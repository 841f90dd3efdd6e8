import { getBackoffMs } from './backoff';

const createRandom = (byte) => ({ createBytes: () => Uint8Array.of(byte) });

test('the delay doubles from five seconds up to two minutes', () => {
  const delays = [1, 2, 3, 6, 5000].map((failureCount) =>
    getBackoffMs(failureCount, createRandom(0)),
  );

  expect(delays).toEqual([5000, 10_000, 20_000, 120_000, 120_000]);
});

test('jitter shortens the delay by up to half', () => {
  expect(getBackoffMs(2, createRandom(255))).toBe(5000);
});
