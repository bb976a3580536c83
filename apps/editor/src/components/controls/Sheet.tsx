import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../Button';
import { Text } from '../Text';
import { useTrayHeight } from './useTrayHeight';

type Props = {
  title: string;
  /** For a screen with no picture, where the sheet must stand out from the rows behind it. */
  dims?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A tray for choosing one value. Over an editor it dims nothing, so that the picture above shows each change truly. */
export function Sheet({ title, dims = false, onClose, children }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // In a browser, the touch that opened the sheet ends in a click on whatever is then under the finger.
  const touchedOutside = useRef(false);
  const surface = {
    minHeight: useTrayHeight() + bottom,
    backgroundColor: palette.ground,
    paddingBottom: bottom + space.md,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, out of reach of the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, dims && { backgroundColor: palette.scrim }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPressIn={() => (touchedOutside.current = true)}
            onPress={() => touchedOutside.current && onClose()}
            style={[styles.fill, dims && { minHeight: top + TARGET }]}
          />
          <View style={[styles.tray, surface]}>
            <View style={styles.head}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <Button compact label={t('controls.done')} onPress={onClose} />
            </View>
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tray: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.md,
    justifyContent: 'space-between',
  },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  title: { flexShrink: 1 },
});
