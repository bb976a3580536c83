import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Preview } from '../../editing/Preview';
import { usePalette } from '../../theme/usePalette';

export function PreviewStage(props: ComponentProps<typeof Preview>): ReactElement {
  const { stage } = usePalette();
  return (
    <View style={[styles.stage, { backgroundColor: stage }]}>
      <Preview {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, minHeight: 160 } });
