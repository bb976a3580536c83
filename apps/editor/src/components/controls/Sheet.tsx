import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, CONTENT_WIDTH, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../Button';
import { Text } from '../Text';
import { SIDE_TRAY_WIDTH, TrayContext } from './tray';
import { useKeyboardShown } from './useKeyboardShown';

type Props = {
  title: string;
  /** For a screen with no picture, where the sheet must stand out from the rows behind it. */
  dims?: boolean;
  onClose(): void;
  children: ReactNode;
};

const HEADER_HEIGHT = TARGET + 2 * space.sm;

/** A tray for choosing one value. Over an editor it dims nothing, so that the picture above shows each change truly. */
export function Sheet({ title, dims = false, onClose, children }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardShown();
  const tray = useContext(TrayContext);
  const onCover = tray?.onCover;
  useEffect(() => () => onCover?.(null), [onCover]);
  // In a browser, the touch that opened the sheet ends in a click on whatever is then under the finger.
  const touchedOutside = useRef(false);
  // The keyboard covers the home bar, and leaves no height to spare.
  const bottom = typing ? 0 : insets.bottom;
  const surface = {
    minHeight: tray && !typing ? tray.height + bottom : 0,
    backgroundColor: palette.ground,
    paddingBottom: bottom,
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
            style={[styles.fill, { minHeight: insets.top + HEADER_HEIGHT }]}
          />
          <View
            onLayout={({ nativeEvent }) => onCover?.(nativeEvent.layout.height - bottom)}
            style={[styles.tray, surface, tray && (tray.beside ? styles.beside : !typing && styles.underPicture)]}
          >
            <View style={styles.head}>
              <Text role="heading" variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.title}>
                {title}
              </Text>
              <Button compact inBar label={t('controls.done')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.rows}
            >
              <TrayContext value={null}>{children}</TrayContext>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tray: { flexShrink: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  underPicture: { maxHeight: '62%' },
  beside: { width: SIDE_TRAY_WIDTH, alignSelf: 'flex-end', height: '100%' },
  rows: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flexShrink: 1 },
});
