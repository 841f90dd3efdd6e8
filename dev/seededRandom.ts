import { v4 as createRandomUuid } from 'uuid';

import type { RandomSource } from '@/shared/services/system';

/** A repeatable, insecure generator for sample data, benchmarks and simulations. */
export interface SeededRandom extends RandomSource {
  /** From 0, inclusive, to 1, exclusive. */
  nextFraction(): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  /** A Weyl sequence passed through MurmurHash3's 32-bit finaliser. */
  function nextFraction(): number {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  function createBytes(byteCount: number): Uint8Array {
    return new Uint8Array(byteCount).map(() => nextInteger(0, 255));
  }

  return {
    nextFraction,
    nextInteger,
    createBytes,
    createUuid: () => createRandomUuid({ random: createBytes(16) }),
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
}
