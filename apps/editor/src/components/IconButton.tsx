import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, onStage, radius, TARGET, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type Glyph } from './Icon';

type Props = {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  tone?: keyof Palette;
  /** Whether it lies on the stage, which is dark in both schemes. */
  staged?: boolean;
};

export function IconButton({ icon, label, onPress, disabled, tone = 'text', staged }: Props): ReactElement {
  const scheme = usePalette();
  const palette = staged ? onStage : scheme;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: palette.pressed }, disabled && styles.off]}
    >
      <Icon icon={icon} color={palette[tone]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  off: { opacity: DISABLED_OPACITY },
});
