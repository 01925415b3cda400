import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** Unsigned 32-bit FNV-1a with a final mix, so that similar keys give unrelated values. */
export function hashString(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: string) {
    this.generator = xoroshiro128plus(hashString(seed));
    // The generator's first outputs are barely mixed.
    for (let count = 0; count < 4; count++) this.generator.next();
  }

  /** From `minimum` inclusive to `maximum` exclusive. */
  getFloat(minimum: number, maximum: number): number {
    return minimum + uniformFloat32(this.generator) * (maximum - minimum);
  }

  /** From `minimum` to `maximum`, both inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getFloat(minimum, maximum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFloat(0, 1) < probability;
  }

  getItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.getInteger(0, items.length - 1));
  }
}
