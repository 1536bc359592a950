/** Caches one result for each object. The argument must be immutable, because its identity is the cache key. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Holds every floor of a drag preview, of its committed design and of a design that it is compared with. */
export const MAX_RECENT_ENTRY_COUNT = 12;

/**
 * Caches the most recently used results by the identity of both arguments. Unlike `memoizeByIdentity`, it does not
 * retain a result for each design in the undo history.
 */
export function memoizeRecent<Key, Parameter, Value>(
  compute: (key: Key, parameter: Parameter) => Value,
): (key: Key, parameter: Parameter) => Value {
  const entries: { key: Key; parameter: Parameter; value: Value }[] = [];
  return (key, parameter) => {
    const index = entries.findIndex((entry) => entry.key === key && entry.parameter === parameter);
    const entry = entries[index] ?? { key, parameter, value: compute(key, parameter) };
    entries.splice(index === -1 ? MAX_RECENT_ENTRY_COUNT - 1 : index, 1);
    entries.unshift(entry);
    return entry.value;
  };
}

interface CacheEntry<Value> {
  readonly dependencies: readonly unknown[];
  readonly value: Value;
}

// The editor, a preview and a thumbnail can show one object at the same time, each in its own style.
const MAX_ENTRY_COUNT_PER_KEY = 4;

/** Returns a lookup that calls `compute` only when it has no value for `key` with identical `dependencies`. */
export function createDependencyCache<Value>() {
  const entriesByKey = new WeakMap<object, CacheEntry<Value>[]>();

  return (key: object, dependencies: readonly unknown[], compute: () => Value): Value => {
    const entries = entriesByKey.get(key) ?? [];
    const cachedEntry = entries.find((entry) =>
      dependencies.every((dependency, index) => dependency === entry.dependencies[index]),
    );
    if (cachedEntry) return cachedEntry.value;

    const value = compute();
    entriesByKey.set(key, [{ dependencies, value }, ...entries.slice(0, MAX_ENTRY_COUNT_PER_KEY - 1)]);
    return value;
  };
}
