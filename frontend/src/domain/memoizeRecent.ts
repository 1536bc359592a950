/** Holds every floor of a drag preview, of its committed design and of a design that it is compared with. */
const MAX_ENTRY_COUNT = 12;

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
    entries.splice(index === -1 ? MAX_ENTRY_COUNT - 1 : index, 1);
    entries.unshift(entry);
    return entry.value;
  };
}
