import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

// No event tells of a change to the browser's font size, but an element that is 1rem wide changes with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: absolute; top: 0; width: 1rem';

let scale = ruler.offsetWidth / USUAL_REM;
const listeners = new Set<() => void>();
new ResizeObserver(() => {
  scale = ruler.offsetWidth / USUAL_REM;
  for (const listener of listeners) listener();
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);

/** react-native-web ignores the font scale, but passes a CSS length through where React Native's types want a number. */
export function typeSize(points: number, maxScale?: number): number {
  const length = `${points / USUAL_REM}rem`;
  return (maxScale ? `min(${length}, ${points * maxScale}px)` : length) as unknown as number;
}
