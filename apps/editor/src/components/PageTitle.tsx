import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** The heading of a tab. */
export function PageTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="display" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { padding: space.lg } });
