import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FieldBox, FieldError, inputStyle } from './FieldBox';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'onChange' | 'onChangeText'> & {
  label: string;
  value: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  invalid?: boolean;
  narrow?: boolean;
  onChange(text: string): void;
  /** Called when the user leaves the field. */
  onSettle?(): void;
  /** The event behind a change, just before `onChange`. */
  onEdit?: TextInputProps['onChange'];
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  invalid,
  narrow,
  onChange,
  onSettle,
  onEdit,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const faulty = invalid ?? error !== undefined;
  return (
    <View>
      <FieldBox label={label} focused={focused} invalid={faulty} tall={input.multiline} narrow={narrow}>
        <TextInput
          aria-label={label}
          aria-invalid={faulty}
          returnKeyType="done"
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          onChange={onEdit}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onSettle?.();
          }}
          style={[inputStyle, input.multiline && linesStyle, { color: palette.text, fontVariant: ['tabular-nums'] }]}
          {...input}
        />
      </FieldBox>
      <FieldError error={error} />
    </View>
  );
}

const linesStyle = { paddingTop: space.md, paddingBottom: space.md, maxHeight: 3 * space.xxl };
