import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { onKeys } from './keys';

type Props = {
  label: string;
  chosen: boolean;
  onChoose(): void;
  /** Has no fill until it is chosen. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** One of a group of which one is chosen. It is a pill unless `style` gives it another shape. */
export function Option({ label, chosen, onChoose, bare = false, style, children }: Props): ReactElement {
  const palette = usePalette();
  const rest = bare ? 'transparent' : palette.raised;
  const fill = chosen ? palette.accentWash : rest;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onChoose}
      {...onKeys({ ' ': onChoose })}
      style={({ pressed }) => [
        styles.option,
        { backgroundColor: pressed ? palette.pressed : fill, borderColor: chosen ? palette.accentText : fill },
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
