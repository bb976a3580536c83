import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/usePalette';

/** Rows under a heading, with a hairline below each. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { hairline } = usePalette();
  return (
    <View>
      <Text role="heading" variant="eyebrow" tone="muted">
        {title}
      </Text>
      {Children.map(children, (row) => row && <View style={[styles.ruled, { borderColor: hairline }]}>{row}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ ruled: { borderBottomWidth: 1 } });
