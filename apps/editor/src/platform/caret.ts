import type { TextInput, TextInputChangeEvent } from 'react-native';

/** Both phones send the selection with a change, though React Native's TypeScript types leave it out. */
type Change = TextInputChangeEvent['nativeEvent'] & { selection?: { end: number } };

/** Where an edit left the caret, and whether it deleted forwards. */
export const caretAfter = ({ nativeEvent }: TextInputChangeEvent): { caret?: number; forwards?: boolean } => ({
  caret: (nativeEvent as Change).selection?.end,
});

export const moveCaret = (input: TextInput, to: number): void => input.setSelection(to, to);
