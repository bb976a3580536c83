import { reaction, untracked } from 'mobx';
import { startTransition, useEffect, useState } from 'react';

/**
 * What `read` gives, at most once in `everyMs`. An `observer` would draw each change at once and in one piece. This
 * draws it in slices, which leaves room for a tap on Cancel.
 */
export function useCalmly<Store, Value>(store: Store, read: (store: Store) => Value, everyMs = 0): Value {
  const [value, setValue] = useState(() => untracked(() => read(store)));
  useEffect(() => {
    const show = (next: Value): void => startTransition(() => setValue(next));
    return reaction(() => read(store), show, { delay: everyMs, fireImmediately: true });
  }, [store, read, everyMs]);
  return value;
}
