import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../Text';

/** Controls under their group's name. */
export const Named = ({ name, children }: { name: string; children: ReactNode }): ReactElement => (
  <View style={styles.group}>
    <Text variant="eyebrow" tone="muted">
      {name}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({ group: { gap: space.xs } });
