import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { adjustable } from '../../components/controls/adjustable';
import { radius, space, TARGET } from '../../theme/tokens';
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
export function Grip({ edge, left, held, onStep, ...value }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...adjustable({ ...value, min: 0 }, onStep)}
      style={[styles.target, { left: left - (TARGET - STRIP.grip) / 2 }]}
    >
      <View style={[styles.grip, styles[edge], { backgroundColor: held ? palette.accentText : palette.text }]}>
        <View style={[styles.notch, { backgroundColor: palette.ground }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET, alignItems: 'center' },
  grip: { width: STRIP.grip, height: STRIP.height, alignItems: 'center', justifyContent: 'center' },
  start: { borderTopLeftRadius: radius.picture, borderBottomLeftRadius: radius.picture },
  end: { borderTopRightRadius: radius.picture, borderBottomRightRadius: radius.picture },
  notch: { width: 2, height: space.lg, borderRadius: radius.pill },
});
