import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';
import { onKeys } from './keys';

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): void };

const TRACK = { width: 46, height: 28 };
const KNOB = 18;
const INSET = (TRACK.height - KNOB) / 2 - 1;

/** A row that switches something on or off. The whole row is the target. */
export function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  const flip = (): void => onChange(!value);
  const line = value ? palette.accentText : palette.outline;
  const fill = value ? palette.accentWash : palette.raised;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={flip}
      {...onKeys({ ' ': flip })}
      style={styles.row}
    >
      {({ pressed }) => (
        <>
          <View style={styles.words}>
            <Text>{label}</Text>
            {hint !== undefined && (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            )}
          </View>
          <View style={[styles.track, { borderColor: line, backgroundColor: pressed ? palette.pressed : fill }]}>
            <Animated.View
              style={{
                ...styles.knob,
                backgroundColor: line,
                transform: [{ translateX: value ? TRACK.width - TRACK.height : 0 }],
                transitionProperty: 'transform',
                transitionDuration: 120,
              }}
            />
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  track: { ...TRACK, padding: INSET, borderRadius: radius.pill, borderWidth: 1 },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill },
});
