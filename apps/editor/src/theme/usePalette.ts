import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

export const usePalette = (): Palette => palettes[useColorScheme() === 'light' ? 'light' : 'dark'];
