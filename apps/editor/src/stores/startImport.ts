import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { ToolId } from '../navigation';
import type { PickedFile } from '../platform/picker.types';

// Not a route's parameter, since a browser would put that in the address and replay it at a reload.
let handed: PickedFile[] | null = null;

/** Opens Import with files that are already in hand, in place of its picker. */
export function startImport(
  navigation: { dispatch(action: NavigationAction): void },
  tool: ToolId,
  files: PickedFile[],
): void {
  handed = files;
  navigation.dispatch(StackActions.push('Import', { tool }));
}

/** For Import. It gives them once. */
export function takeHandedFiles(): PickedFile[] | null {
  const files = handed;
  handed = null;
  return files;
}
