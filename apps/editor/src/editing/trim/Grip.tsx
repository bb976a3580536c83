import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onKeys } from '../../components/controls/keys';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { STRIP, type Edge } from './range';

type Props = {
  edge: Edge;
  label: string;
  value: number;
  valueText: string;
  max: number;
  left: number;
  held: boolean;
  onStep(by: 1 | -1): void;
};

/** One end of a range. Its strip takes the drags; this takes the arrow keys and a screen reader's swipes. */
export function Grip({ edge, label, value, valueText, max, left, held, onStep }: Props): ReactElement {
  const palette = usePalette();
  const [back, on] = [(): void => onStep(-1), (): void => onStep(1)];
  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...onKeys({ ArrowRight: on, ArrowUp: on, ArrowLeft: back, ArrowDown: back })}
      style={[styles.grip, styles[edge], { left, backgroundColor: held ? palette.accentText : palette.text }]}
    >
      <View style={[styles.notch, { backgroundColor: palette.ground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    width: STRIP.grip,
    height: STRIP.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { borderTopLeftRadius: radius.picture, borderBottomLeftRadius: radius.picture },
  end: { borderTopRightRadius: radius.picture, borderBottomRightRadius: radius.picture },
  notch: { width: 2, height: space.lg, borderRadius: radius.pill },
});
