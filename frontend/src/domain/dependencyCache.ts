interface CacheEntry<Value> {
  readonly dependencies: readonly unknown[];
  readonly value: Value;
}

// The editor, a preview and a thumbnail can show one object at the same time, each in its own style.
const MAX_ENTRY_COUNT = 4;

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
    entriesByKey.set(key, [{ dependencies, value }, ...entries.slice(0, MAX_ENTRY_COUNT - 1)]);
    return value;
  };
}
