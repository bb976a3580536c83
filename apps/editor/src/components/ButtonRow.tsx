import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

/** Buttons in pairs of one width. One whose words need more than half gets a row of its own. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
