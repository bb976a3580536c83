import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { projects } from '../data/projects';
import { templates } from '../data/templates';
import { entitlementStore } from '../stores/entitlement';
import { settingsStore } from '../stores/settings';

/** Holds the screens back until recovery is over, because it clears files that an import or export would be writing. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([projects.recover().then(templates.recover), settingsStore.load(), entitlementStore.load()]).then(
      () => setReady(true),
      showBoundary,
    );
  }, [showBoundary]);
  return ready ? children : null;
}
