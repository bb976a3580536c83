import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** Content that scrolls, over a foot that stays in reach above the keyboard. */
export function Page({ children, foot }: { children: ReactNode; foot: ReactNode }): ReactElement {
  const { hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={[styles.foot, { borderColor: hairline }]}>{foot}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  foot: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
});
