import { reaction } from 'mobx';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { lastStyle } from '../data/lastStyle';
import { projects } from '../data/projects';
import { templates } from '../data/templates';
import { removeAllExportedOriginals } from '../editing/holdProject';
import { keepForOffline } from '../platform/offline';
import { entitlementStore } from '../stores/entitlement';
import { purchases } from '../stores/purchases';
import { selfTestStore } from '../stores/selfTest';
import { settingsStore } from '../stores/settings';

/** Leaves the first screen time to draw, and to take hold of its project. */
const CHORES_AFTER_MS = 2000;

/** Starts what no screen waits for. Returns how to stop. */
function startChores(): () => void {
  keepForOffline();
  void purchases.settle();
  const stopSelfTest = selfTestStore.start();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = reaction(
    () => settingsStore.values.removeExportedOriginals,
    (wanted) => {
      clearTimeout(timer);
      if (wanted) timer = setTimeout(() => void removeAllExportedOriginals().catch(console.warn), CHORES_AFTER_MS);
    },
    { fireImmediately: true },
  );
  return () => {
    clearTimeout(timer);
    stop();
    stopSelfTest();
  };
}

/** Holds the screens back until recovery is over, because it clears files that an import or export would be writing. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([
      projects.recover().then(templates.recover),
      settingsStore.load(),
      lastStyle.load(),
      entitlementStore.load(),
    ]).then(() => setReady(true), showBoundary);
  }, [showBoundary]);
  useEffect(() => (ready ? startChores() : undefined), [ready]);
  return ready ? children : null;
}
