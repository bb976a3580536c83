/** Whether a text leaves no ink: it has only spaces, controls, format characters, fillers and the empty Braille cell. */
export const isBlankText = (text: string): boolean =>
  !/[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
