import type { ViewProps } from 'react-native';
import { onKeys } from './keys';

type Value = { label: string; value: number; valueText: string; min: number; max: number };

/** Props that let a screen reader's swipes and the arrow keys step a value. `keys` are any further ones. */
export function adjustable(
  { label, value, valueText, min, max }: Value,
  onStep: (by: 1 | -1) => void,
  keys?: Record<string, () => void>,
): ViewProps {
  const [back, on] = [(): void => onStep(-1), (): void => onStep(1)];
  return {
    accessible: true,
    tabIndex: 0,
    // With `role="slider"`, iOS gives no adjustable trait, so VoiceOver could not move it.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': Math.round(min),
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...onKeys({ ArrowRight: on, ArrowUp: on, ArrowLeft: back, ArrowDown: back, ...keys }),
  };
}
