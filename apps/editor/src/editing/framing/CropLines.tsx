import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { onStage, space } from '../../theme/tokens';

const THICK = 3;
const LONG = space.lg;

const ACROSS = [{ left: -THICK }, { left: '50%', marginLeft: -LONG / 2 }, { right: -THICK }] as const;
const DOWN = [{ top: -THICK }, { top: '50%', marginTop: -LONG / 2 }, { bottom: -THICK }] as const;

/** Three bars along each side. Those at the ends meet as corners. */
const BARS: ViewStyle[] = [
  ...[DOWN[0], DOWN[2]].flatMap((side) => ACROSS.map((at) => ({ ...side, ...at, width: LONG, height: THICK }))),
  ...[ACROSS[0], ACROSS[2]].flatMap((side) => DOWN.map((at) => ({ ...side, ...at, width: THICK, height: LONG }))),
];

/** Fills a crop box with its outline, its thirds and its handles. */
export const CropLines = ({ thirds = true }: { thirds?: boolean }): ReactElement => (
  <>
    {thirds && <View style={[styles.third, styles.columns]} />}
    {thirds && <View style={[styles.third, styles.rows]} />}
    <View style={styles.outline} />
    {BARS.map((bar, index) => (
      <View key={index} style={[styles.bar, bar]} />
    ))}
  </>
);

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: -1, borderWidth: 1, borderColor: onStage.text },
  third: { position: 'absolute', borderColor: onStage.text, opacity: 0.45 },
  columns: { top: 0, bottom: 0, left: '33.33%', right: '33.33%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { left: 0, right: 0, top: '33.33%', bottom: '33.33%', borderTopWidth: 1, borderBottomWidth: 1 },
  bar: { position: 'absolute', backgroundColor: onStage.accent },
});
