import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Text } from './Text';

type Props = { title: string; onClose(): void; children: ReactNode; actions: ReactNode };

/** A question in the middle of the screen, clear of the keyboard, for as long as it is mounted. */
export function Dialog({ title, onClose, children, actions }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrim}>
          <View style={[styles.dialog, { backgroundColor: palette.ground, borderColor: palette.hairline }]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
            <View style={styles.actions}>{actions}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export const dialogAction = { flexGrow: 1 } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
});
