import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../Button';
import { Text } from '../Text';
import { useTrayHeight } from './useTrayHeight';

type Props = { title: string; onClose(): void; children: ReactNode };

/** A tray for choosing one value. It dims nothing, so that the picture above shows each change truly. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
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
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPressIn={() => (touchedOutside.current = true)}
            onPress={() => touchedOutside.current && onClose()}
            style={styles.fill}
          />
          <View style={[styles.tray, surface]}>
            <View style={styles.head}>
              <Text role="heading" variant="title">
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
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
