import { createDependencyCache } from './dependencyCache';

/** `memoizeByIdentity` for a function with a second argument, which is compared by identity too. */
export function memoizeWithParameter<Key extends object, Parameter, Value>(
  compute: (key: Key, parameter: Parameter) => Value,
): (key: Key, parameter: Parameter) => Value {
  const getCachedValue = createDependencyCache<Value>();
  return (key, parameter) => getCachedValue(key, [parameter], () => compute(key, parameter));
}
