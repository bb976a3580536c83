import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

type Props = {
  title: string;
  /** The button that goes ahead, which is `primary` unless it says otherwise. */
  confirm?: ComponentProps<typeof Button>;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
};

/** A question in the middle of the screen, clear of the keyboard, for as long as it is mounted. */
export function Dialog({ title, confirm, closeLabel, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const edges = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.scrim, edges]}>
          <View style={[styles.dialog, { backgroundColor: palette.ground, borderColor: palette.hairline }]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <View style={styles.body}>{children}</View>
            <ButtonRow>
              <Button label={closeLabel ?? t('cancel')} onPress={onClose} />
              {confirm && <Button variant="primary" {...confirm} />}
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  body: { gap: space.md, marginBottom: space.md },
});
