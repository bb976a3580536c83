import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, radius, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type Glyph } from '../Icon';

const HOLD_MS = 300;
const REPEAT_MS = 60;

type Props = {
  icon: Glyph;
  label: string;
  disabled?: boolean;
  onStep(): void;
  onSettle(): void;
  style?: StyleProp<ViewStyle>;
};

/** One step for a tap. Held down, it repeats, and the whole run is one move. */
export function RepeatButton({ icon, label, disabled, onStep, onSettle, style }: Props): ReactElement {
  const palette = usePalette();
  const [held, setHeld] = useState(false);
  if (held && disabled) setHeld(false);

  const repeat = useEffectEvent(onStep);
  const release = useEffectEvent(onSettle);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => {
      clearInterval(timer);
      release();
    };
  }, [held]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={() => {
        onStep();
        onSettle();
      }}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && { backgroundColor: palette.pressed },
        disabled && styles.off,
      ]}
    >
      <Icon icon={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  off: { opacity: DISABLED_OPACITY },
});
