interface Identified {
  readonly id: string;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumNumbers(values: readonly number[]): number {
  return sumBy(values, (value) => value);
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

/** Returns the first item with the highest value, or undefined when `items` is empty. */
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  return findMinBy(items, (item) => -getValue(item));
}

/** Returns the item with the lowest distance, if that is within `radiusM`. */
export function findNearest<T>(
  items: readonly T[],
  getItemDistance: (item: T) => number,
  radiusM: number,
): T | undefined {
  const item = findMinBy(items, getItemDistance);
  return item !== undefined && getItemDistance(item) <= radiusM ? item : undefined;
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

/** Returns `previousItems` when it holds the same objects as `items`, so that caches keyed by the array stay valid. */
export function reuseArray<T>(items: readonly T[], previousItems: readonly T[] | undefined): readonly T[] {
  const isUnchanged =
    previousItems?.length === items.length && items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}

/** Swaps the members of `subset` in `items` for `replacements`. Surviving ids keep their order, and new ones go last. */
export function replaceSubset<T extends Identified>(
  items: readonly T[],
  subset: readonly T[],
  replacements: readonly T[],
): readonly T[] {
  if (reuseArray(replacements, subset) === subset) return items;
  const replacedItems = new Set(subset);
  const replacementById = new Map<string, T>();
  for (const replacement of replacements) {
    if (!replacedItems.delete(replacement)) replacementById.set(replacement.id, replacement);
  }
  if (replacedItems.size === 0 && replacementById.size === 0) return items;

  const result: T[] = [];
  items.forEach((item) => {
    if (!replacedItems.has(item)) {
      result.push(item);
      return;
    }
    const replacement = replacementById.get(item.id);
    if (replacement) result.push(replacement);
    replacementById.delete(item.id);
  });
  return result.concat([...replacementById.values()]);
}

/** Replaces the items whose id is among `changedItems`, and appends the others. */
export function upsertById<T extends Identified>(items: readonly T[], changedItems: readonly T[]): readonly T[] {
  if (changedItems.length === 0) return items;
  const pendingItems = new Map(changedItems.map((item) => [item.id, item]));
  const updatedItems = items.map((item) => {
    const changedItem = pendingItems.get(item.id);
    if (changedItem) pendingItems.delete(item.id);
    return changedItem ?? item;
  });
  return [...updatedItems, ...pendingItems.values()];
}
