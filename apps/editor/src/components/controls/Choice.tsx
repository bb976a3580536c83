import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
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

/** Options on one track, which sets them apart from buttons. They wrap when their words need more room. */
export function Choice<Value extends string | number>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const { raised } = usePalette();
  // Most of an equal share, so that short words give pills of about one width and still leave room for a long one.
  const share = `${80 / options.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: raised }]}>
      {options.map((option) => (
        <Option
          key={option.value}
          bare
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
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TARGET / 2 },
  pill: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
  tagged: { flexDirection: 'row', gap: space.xs },
});
