interface Identified {
  readonly id: string;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the lowest value, or undefined when `items` is empty. */
export function findMinBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  let minItem: T | undefined;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
}

export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the integers from 0 to `count` - 1. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns the item at `index`, wrapping in both directions. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError(`index ${index} is not in an array of length ${items.length}`);
  return item;
}

export function getById<T extends Identified>(items: readonly T[], id: string): T {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RangeError(`id "${id}" is not among the ${items.length} items`);
  return item;
}

export function replaceById<T extends Identified>(items: readonly T[], replacement: T): T[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

export function removeById<T extends Identified>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}
