import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Halves } from '../../components/controls/Halves';
import { space } from '../../theme/tokens';
import { EDGES } from './range';
import { RangeStrip, type RangeStripProps } from './RangeStrip';
import { Stepper } from './Stepper';

type Props = RangeStripProps & {
  /** The shortest range that is allowed. */
  least: number;
};

/** A range slider over a filmstrip, and a stepper for each end. Its unit is its owner's: milliseconds, or frames. */
export function TrimRange({ least, ...strip }: Props): ReactElement {
  const { length, range, words, onStep } = strip;
  const canShrink = range.end - range.start > least;
  return (
    <View style={styles.rows}>
      <RangeStrip {...strip} fixed={length <= least} />
      {length > least && (
        <Halves>
          {EDGES.map((edge) => (
            <Stepper
              key={edge}
              {...words[edge]}
              canGoBack={edge === 'start' ? range.start > 0 : canShrink}
              canGoOn={edge === 'start' ? canShrink : range.end < length}
              onStep={(by) => onStep(edge, by)}
            />
          ))}
        </Halves>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
