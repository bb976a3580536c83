import { parseEdit } from '@video-stamp/model';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** The picker opens first. */
const AFTER_MS = 200;

/**
 * Naming a module runs it. The editors' largest are run while the user picks, rather than between pick and preview.
 * Import them by name: a default import would run at start-up.
 */
export function warmUpEditors(): void {
  setTimeout(() => [useSharedValue, Gesture, parseEdit], AFTER_MS);
}
