import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { palettes, type Palette } from './tokens';

// Not `useColorScheme`: on the web it reads the media query at every render, and then Chromium can drop its change event.
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => (scheme = colorScheme));

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const current = (): Palette => palettes[scheme === 'light' ? 'light' : 'dark'];

export const usePalette = (): Palette => useSyncExternalStore(subscribe, current);
