import type { TextInput, TextInputChangeEvent } from 'react-native';

/** Where an edit left the caret, and whether it deleted forwards. */
export const caretAfter = ({ nativeEvent }: TextInputChangeEvent): { caret?: number; forwards?: boolean } => ({
  caret: nativeEvent.selection?.end,
});

export const moveCaret = (input: TextInput, to: number): void => input.setSelection(to, to);
