import type { Starter } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { StarterTiles } from './StarterTiles';

export const StartersPanel = ({ onOpen }: { onOpen(starter: Starter): void }): ReactElement => (
  <View style={styles.grid}>
    <StarterTiles style={styles.tile} onOpen={onOpen} />
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    marginHorizontal: -space.xs,
  },
  tile: { flexGrow: 1, minWidth: '33%' },
});
