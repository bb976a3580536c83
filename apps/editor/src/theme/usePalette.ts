import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { palettes, type Palette } from './tokens';

// Not `useColorScheme`: on the web it reads the media query at every render, and then Chromium can drop its change event.
let scheme = Appearance.getColorScheme();
const listeners = new Set<() => void>();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const current = (): Palette => palettes[scheme === 'light' ? 'light' : 'dark'];

export const usePalette = (): Palette => useSyncExternalStore(subscribe, current);
