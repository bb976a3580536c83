import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Options in a row that runs to the screen's edges, where one cut in half shows that there are more. */
export const Strip = ({ label, children }: { label: string; children: ReactNode }): ReactElement => (
  <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {children}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.lg },
});
