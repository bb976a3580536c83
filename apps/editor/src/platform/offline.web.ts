let touched = false;
// Voice control and screen readers can send a click alone.
for (const type of ['pointerdown', 'keydown', 'click'])
  addEventListener(type, () => (touched = true), { capture: true });

/** Home holds nothing that is unsaved. */
const canReload = (): boolean => !touched || (document.hidden && location.pathname === '/');

async function register({ serviceWorker }: Navigator): Promise<void> {
  await serviceWorker.register('/sw.js');
  const registration = await serviceWorker.ready;
  // A new build waits until the page can reload with it, since taking over removes the old build's files.
  const takeOver = (): void => {
    const { waiting } = registration;
    if (!waiting || !canReload()) return;
    waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  };
  const follow = (): void => registration.installing?.addEventListener('statechange', takeOver);
  const check = (): void => {
    takeOver();
    // This rejects while offline.
    if (!document.hidden) registration.update().catch(() => undefined);
  };
  registration.addEventListener('updatefound', follow);
  document.addEventListener('visibilitychange', check);
  follow();
  check();
}

/** Has the service worker cache this build, and moves to a newer one when that interrupts nobody. */
export function keepForOffline(): void {
  register(navigator).catch(console.warn);
}
