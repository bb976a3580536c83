import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before something is lost, for as long as it is mounted. `Alert.alert` does nothing on the web. */
export function ConfirmDialog({ title, text, confirmLabel, cancelLabel, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: palette.ground, borderColor: palette.hairline }]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text tone="muted">{text}</Text>
          <View style={styles.actions}>
            <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} style={styles.action} />
            <Button label={confirmLabel} variant="danger" onPress={onConfirm} style={styles.action} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  action: { flexGrow: 1 },
});
