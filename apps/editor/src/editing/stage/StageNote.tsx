import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';

/** Says, under the picture, how the preview differs from the export. */
export const StageNote = ({ text }: { text: string }): ReactElement => (
  <Text variant="caption" style={styles.note}>
    {text}
  </Text>
);

const styles = StyleSheet.create({
  note: { textAlign: 'center', paddingHorizontal: space.lg, paddingTop: space.xs, color: onStage.muted },
});
