import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../theme/tokens';
import { Text } from '../Text';
import { SliderTrack, type SliderProps } from './SliderTrack';

/** A named slider with its value. It takes one row, or with `stacked` puts the words above a track of full width. */
export function Slider({ stacked = false, ...track }: SliderProps & { stacked?: boolean }): ReactElement {
  const name = (
    <Text aria-hidden variant="eyebrow" tone="muted" style={styles.name}>
      {track.label}
    </Text>
  );
  const value = (
    <Text aria-hidden variant="label" style={styles.value}>
      {track.valueText}
    </Text>
  );
  return stacked ? (
    <View>
      <View style={styles.row}>
        {name}
        {value}
      </View>
      <SliderTrack {...track} />
    </View>
  ) : (
    <View style={styles.row}>
      {name}
      <SliderTrack {...track} />
      {value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  name: { minWidth: space.xxl + space.md },
  value: { minWidth: TARGET, textAlign: 'right' },
});
