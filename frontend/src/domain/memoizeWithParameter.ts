/** `memoizeByIdentity` for a function with a second argument. Each `key` caches the result of its latest `parameter`. */
export function memoizeWithParameter<Key extends object, Parameter, Value>(
  compute: (key: Key, parameter: Parameter) => Value,
): (key: Key, parameter: Parameter) => Value {
  const cache = new WeakMap<Key, { parameter: Parameter; value: Value }>();
  return (key, parameter) => {
    let entry = cache.get(key);
    if (!entry || entry.parameter !== parameter) {
      entry = { parameter, value: compute(key, parameter) };
      cache.set(key, entry);
    }
    return entry.value;
  };
}
