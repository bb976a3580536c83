import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

/** A tool's rows. They spread over the panel's height, and scroll when they need more. */
export const Panel = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.rows}>{children}</View>
);

const styles = StyleSheet.create({
  rows: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.sm, paddingVertical: space.xs },
});
