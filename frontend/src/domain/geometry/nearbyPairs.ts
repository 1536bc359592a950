import type { Bounds } from './bounds';

interface Bounded {
  readonly bounds: Bounds;
}

/** Sweeps along x and calls `visit` once for each pair of `items` whose bounds are at most `marginM` apart. */
export function forEachNearbyPair<T extends Bounded>(
  items: readonly T[],
  marginM: number,
  visit: (a: T, b: T) => void,
): void {
  const sortedItems = [...items].sort((a, b) => a.bounds.minX - b.bounds.minX);
  sortedItems.forEach((item, index) => {
    const maxX = item.bounds.maxX + marginM;
    const minY = item.bounds.minY - marginM;
    const maxY = item.bounds.maxY + marginM;
    for (let otherIndex = index + 1; ; otherIndex += 1) {
      const other = sortedItems[otherIndex];
      if (!other || other.bounds.minX > maxX) return;
      if (other.bounds.minY <= maxY && other.bounds.maxY >= minY) visit(item, other);
    }
  });
}
