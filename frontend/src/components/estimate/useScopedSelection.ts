import { useState } from 'react';

/** A selection that lasts while `scope` keeps its identity, so that a sync cannot leave stale figures in a sheet. */
export function useScopedSelection<Value>(scope: object): [Value | null, (value: Value | null) => void] {
  const [selection, setSelection] = useState<{ scope: object; value: Value | null }>({ scope, value: null });
  return [selection.scope === scope ? selection.value : null, (value) => setSelection({ scope, value })];
}
