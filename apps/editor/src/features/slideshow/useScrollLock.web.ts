import { useEffect, useLayoutEffect, useRef } from 'react';

/** A browser that starts to scroll cancels the drag. It heeds only a listener that was there before the touch. */
export function useScrollLock(locked: boolean): void {
  const isLocked = useRef(locked);
  useLayoutEffect(() => {
    isLocked.current = locked;
  }, [locked]);
  useEffect(() => {
    const hold = (event: TouchEvent): void => {
      if (isLocked.current && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', hold, { passive: false });
    return () => document.removeEventListener('touchmove', hold);
  }, []);
}
