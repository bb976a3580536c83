import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

export function Group({
  name,
  result,
  children,
}: {
  name: string;
  result: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text variant="eyebrow" tone="muted">
          {name}
        </Text>
        <Text variant="label" aria-live="polite">
          {result}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
