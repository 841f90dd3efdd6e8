import { estimateClockOffset } from './clockOffset';

const sample = { sentAt: 1000, receivedAt: 3000, serverTime: 62_000 };

test('the offset is measured at the middle of the round trip', () => {
  expect(estimateClockOffset(sample, 0)).toBe(60_000);
});

test.each([59_000, 61_000])('an offset of %i ms that the round trip allows is kept', (offsetMs) => {
  expect(estimateClockOffset(sample, offsetMs)).toBe(offsetMs);
});

test.each([999, 600_000])('a response received at %i is no sample', (receivedAt) => {
  expect(estimateClockOffset({ ...sample, receivedAt }, 0)).toBeNull();
});
