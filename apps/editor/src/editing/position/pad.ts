import { StyleSheet } from 'react-native';
import { space, TARGET } from '../../theme/tokens';

const CELL = TARGET + space.xs;

/** Three targets by three. */
export const pad = StyleSheet.create({
  grid: {
    width: 3 * CELL,
    height: 3 * CELL,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    direction: 'ltr',
  },
  ground: { position: 'absolute', inset: 0 },
  cell: { width: CELL, height: CELL, alignItems: 'center', justifyContent: 'center' },
});
