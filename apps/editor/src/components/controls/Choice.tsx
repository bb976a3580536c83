import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Text } from '../Text';
import { Option } from './Option';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  /** A `tag` is one small word after the label. */
  options: readonly { value: Value; label: string; tag?: string }[];
  value: Value | null;
  onChange(value: Value): void;
};

/** Pills that share a row, and wrap when their words need more room. */
export function Choice<Value extends string | number>({ label, options, value, onChange }: Props<Value>): ReactElement {
  // Just under an equal share, so that short words give pills of one width.
  const share = `${100 / options.length - 3}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Option
          key={option.value}
          label={option.tag ? `${option.label}, ${option.tag}` : option.label}
          chosen={option.value === value}
          onChoose={() => onChange(option.value)}
          style={[styles.pill, option.tag !== undefined && styles.tagged, { minWidth: share }]}
        >
          <Text variant="label" tone={option.value === value ? 'accentText' : 'text'}>
            {option.label}
          </Text>
          {option.tag && (
            <Text variant="eyebrow" tone="muted">
              {option.tag}
            </Text>
          )}
        </Option>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: { flexGrow: 1, paddingHorizontal: space.sm },
  tagged: { flexDirection: 'row', gap: space.xs },
});
