/** Returns `previousItems` when it holds the same objects as `items`, so that caches keyed by the array stay valid. */
export function reuseArray<T>(items: readonly T[], previousItems: readonly T[] | undefined): readonly T[] {
  const isUnchanged =
    previousItems?.length === items.length && items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}
