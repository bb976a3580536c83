import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { space } from '../theme/tokens';

type Props = { text: string; action: { label: string; onPress(): void } };

/** An error that lies over the top of the stage. */
export const StageAlert = (props: Props): ReactElement => (
  <View style={styles.top}>
    <Banner kind="error" {...props} />
  </View>
);

const styles = StyleSheet.create({ top: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm } });
