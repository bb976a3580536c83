import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, radius, space, TARGET } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = { label: string; disabled?: boolean; onPress(): void; children: ReactNode };

/** A button that adds what it shows. Tiles share a row equally. */
export function Tile({ label, children, ...press }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...press}
      style={({ pressed }) => [
        styles.tile,
        press.disabled && styles.off,
        { backgroundColor: pressed ? palette.pressed : palette.raised },
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '17%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.panel,
  },
  off: { opacity: DISABLED_OPACITY },
});
