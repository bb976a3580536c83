import { reaction, untracked } from 'mobx';
import { startTransition, useEffect, useState } from 'react';
import type { BatchExportStore } from './BatchExportStore';

const EVERY_MS = 500;

/**
 * What `read` gives, at most twice a second. Small photos finish far oftener than that, and drawing the screen for each
 * would take more time and memory than exporting them.
 */
export function useCalmly<Value>(store: BatchExportStore, read: (store: BatchExportStore) => Value): Value {
  const [value, setValue] = useState(() => untracked(() => read(store)));
  useEffect(() => {
    // A transition is drawn in slices, which leaves room for a tap on Cancel.
    const show = (next: Value): void => startTransition(() => setValue(next));
    return reaction(() => read(store), show, { delay: EVERY_MS, fireImmediately: true });
  }, [store, read]);
  return value;
}
