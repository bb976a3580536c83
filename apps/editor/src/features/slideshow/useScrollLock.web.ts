import { useEffect, useEffectEvent } from 'react';

/** A browser that starts to scroll cancels the drag. It heeds only a listener that was there before the touch. */
export function useScrollLock(locked: boolean): void {
  const hold = useEffectEvent((event: TouchEvent): void => {
    if (locked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: TouchEvent): void => hold(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
}
