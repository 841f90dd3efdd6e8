import { DIAL_MARGIN, getDialMinutes, isOnRing } from './dialGeometry';

const SIZE = 300;
const CENTER = SIZE / 2 + DIAL_MARGIN;

function getRingPoint(minutes) {
  const angle = (minutes / 60) * 2 * Math.PI;
  return { x: CENTER + 150 * Math.sin(angle), y: CENTER - 150 * Math.cos(angle) };
}

test.each([5, 25, 45, 60])('a touch at the %i-minute mark selects it', (minutes) => {
  expect(getDialMinutes(getRingPoint(minutes), SIZE, null)).toBe(minutes);
});

test('a drag past the top stays at 60', () => {
  expect(getDialMinutes(getRingPoint(8), SIZE, 60)).toBe(60);
});

test('a drag back past the top stays at 5', () => {
  expect(getDialMinutes(getRingPoint(55), SIZE, 5)).toBe(5);
});

test('a touch on the disc is not on the ring', () => {
  expect(isOnRing({ x: CENTER + 60, y: CENTER }, SIZE)).toBe(false);
});
