import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { Text } from '../Text';
import { SliderTrack, type SliderProps } from './SliderTrack';

/** A named slider with its value. It takes one row, or with `stacked` puts the words above a track of full width. */
export function Slider({ stacked = false, ...track }: SliderProps & { stacked?: boolean }): ReactElement {
  const large = useLargeText();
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
  return stacked || large ? (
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
  // Wide enough for most names, so that the tracks of a panel line up.
  name: { minWidth: space.xxl + space.xl, flexShrink: 1 },
  value: { minWidth: TARGET, textAlign: 'right' },
});
