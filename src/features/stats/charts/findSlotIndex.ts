import { clamp } from '@/shared/limits';

/** Which of `slotCount` equal slots along `length` contains `offset`, or is nearest to it. */
export function findSlotIndex(offset: number, length: number, slotCount: number): number {
  return clamp(Math.floor((offset / length) * slotCount), { min: 0, max: slotCount - 1 });
}
