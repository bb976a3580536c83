import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export const GroupTitle = ({ children }: { children: string }): ReactElement => (
  <Text role="heading" variant="eyebrow" tone="muted" style={styles.title}>
    {children}
  </Text>
);

export function Ruled({ children }: { children: ReactNode }): ReactElement {
  const { hairline } = usePalette();
  return <View style={[styles.ruled, { borderColor: hairline }]}>{children}</View>;
}

/** Rows under a heading, with a hairline below each. */
export const Group = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <>
    <GroupTitle>{title}</GroupTitle>
    {Children.map(children, (row) => row && <Ruled>{row}</Ruled>)}
  </>
);

const styles = StyleSheet.create({ title: { marginTop: space.xl }, ruled: { borderBottomWidth: 1 } });
