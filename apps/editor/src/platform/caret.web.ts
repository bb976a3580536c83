import type { ChangeEvent } from 'react';

export const caretAfter = (event: ChangeEvent<HTMLInputElement>): { caret?: number; forwards?: boolean } => ({
  caret: event.target.selectionEnd ?? undefined,
  forwards: (event.nativeEvent as InputEvent).inputType === 'deleteContentForward',
});

export function moveCaret(input: HTMLInputElement, to: number): void {
  // Safari focuses an input whose selection is set, and autofill changes several.
  if (input === document.activeElement) input.setSelectionRange(to, to);
}
