import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; hint: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** One of a few, as rows between hairlines. */
export function RuledChoice<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text role="heading" variant="eyebrow" tone="muted" style={styles.heading}>
        {label}
      </Text>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => pressed && { backgroundColor: palette.pressed }}
          >
            <View style={[styles.row, { borderColor: palette.hairline }]}>
              <View style={styles.words}>
                <Text tone={chosen ? 'accentText' : 'text'}>{option.label}</Text>
                <Text variant="caption" tone="muted">
                  {option.hint}
                </Text>
              </View>
              {chosen && <Icon icon={Check} tone="accentText" />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
