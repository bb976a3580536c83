import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_TEXT_SCALE, DISABLED_OPACITY, space, TARGET, type Palette } from '../theme/tokens';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

type Look = { fill?: keyof Palette; pressed: keyof Palette; ink: keyof Palette };

const LOOKS = {
  primary: { fill: 'accent', pressed: 'accentPressed', ink: 'onAccent' },
  secondary: { fill: 'raised', pressed: 'pressed', ink: 'text' },
  quiet: { pressed: 'pressed', ink: 'text' },
  danger: { fill: 'dangerWash', pressed: 'pressed', ink: 'danger' },
} satisfies Record<string, Look>;

type Props = {
  label: string;
  onPress(): void;
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof LOOKS;
  /** For a header or a banner. */
  compact?: boolean;
  /** It is in a bar, which cannot grow with large text. */
  inBar?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  /** What it started is under way, so it cannot be pressed. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  compact,
  inBar,
  icon,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const roomy = !useLargeText();
  const look: Look = LOOKS[variant];
  const fill = look.fill && palette[look.fill];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        disabled && styles.disabled,
        { backgroundColor: pressed ? palette[look.pressed] : fill },
        style,
      ]}
    >
      {busy ? <Spinner tone={look.ink} /> : icon && roomy && <Icon icon={icon} size="sm" tone={look.ink} />}
      <Text
        variant={compact ? 'label' : 'body'}
        tone={look.ink}
        maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET + space.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    // As round as a pill on one line. Rounder ends would cut into a second line.
    borderRadius: (TARGET + space.sm) / 2,
  },
  compact: { minHeight: TARGET },
  disabled: { opacity: DISABLED_OPACITY },
  label: { fontWeight: '600', textAlign: 'center', flexShrink: 1 },
});
