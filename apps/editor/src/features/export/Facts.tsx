import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

/** What an export will be, in one line where there is room. It changes with the options under it. */
export const Facts = ({ facts }: { facts: readonly string[] }): ReactElement => (
  <View aria-live="polite" style={styles.facts}>
    {facts.map((fact, index) => (
      <Text key={index} variant="caption" tone="muted" style={styles.fact}>
        {fact}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  fact: { flexShrink: 1, textAlign: 'center' },
});
