import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import type { Palette } from '../theme/tokens';

/** One line on what a panel's choices lead to. */
export const Note = ({ text, tone = 'muted' }: { text: string; tone?: keyof Palette }): ReactElement => (
  <Text role="status" variant="caption" tone={tone} style={styles.note}>
    {text}
  </Text>
);

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
