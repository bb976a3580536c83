import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { onKeys } from '../../components/controls/keys';
import { Sheet } from '../../components/controls/Sheet';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { SettingRow } from './SettingRow';

type Props<Value> = {
  name: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** A row that shows one of a few values, and opens a sheet of them all. */
export function ChoiceRow<Value extends string>({ name, options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const row = (option: (typeof options)[number]): ReactNode => {
    const chosen = option.value === value;
    const choose = (): void => {
      setOpen(false);
      onChange(option.value);
    };
    return (
      <Pressable
        key={option.value}
        role="radio"
        aria-checked={chosen}
        onPress={choose}
        {...onKeys({ ' ': choose })}
        style={({ pressed }) => [
          styles.option,
          { borderColor: palette.hairline },
          pressed && { backgroundColor: palette.pressed },
        ]}
      >
        <View style={styles.words}>
          <Text tone={chosen ? 'accentText' : 'text'}>{option.label}</Text>
          {option.hint !== undefined && (
            <Text variant="caption" tone="muted">
              {option.hint}
            </Text>
          )}
        </View>
        {chosen && <Icon icon={Check} tone="accentText" />}
      </Pressable>
    );
  };
  return (
    <>
      <SettingRow
        name={name}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet dims title={name} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={name}>
            {options.map(row)}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
