import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeSize } from '../../theme/textScale';
import { radius, space, TARGET, typography } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';

type Props = {
  label: string;
  focused: boolean;
  invalid: boolean;
  tall?: boolean;
  /** Has its name above the input, for a field too narrow for both. */
  narrow?: boolean;
  children: ReactNode;
};

/** The outline and name that every field has. The input within names itself for screen readers. */
export function FieldBox({ label, focused, invalid, tall, narrow, children }: Props): ReactElement {
  const palette = usePalette();
  const stacked = useLargeText() || narrow;
  const line = focused ? palette.accentText : palette.outline;
  return (
    <View
      style={[
        styles.box,
        stacked && styles.stacked,
        narrow && styles.narrow,
        { backgroundColor: palette.raised, borderColor: invalid ? palette.danger : line },
      ]}
    >
      <Text aria-hidden variant="caption" tone="muted" style={tall && !stacked && styles.firstLine}>
        {label}
      </Text>
      <View style={[styles.input, !stacked && styles.beside]}>{children}</View>
    </View>
  );
}

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  if (error === undefined) return null;
  return (
    <Text role="alert" variant="caption" tone="danger" style={styles.error}>
      {error}
    </Text>
  );
}

/** For the input inside a `FieldBox`, whose outline shows the focus. */
export const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: TARGET,
  padding: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
  fontSize: typeSize(typography.body.fontSize),
} as const;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingTop: space.xs },
  narrow: { paddingLeft: space.sm, paddingRight: 0 },
  input: { flexDirection: 'row' },
  beside: { flex: 1 },
  firstLine: { alignSelf: 'flex-start', marginTop: space.md },
  error: { marginTop: space.xs },
});
