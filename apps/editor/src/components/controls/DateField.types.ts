/** `value` is a day as `yyyy-MM-dd`, or empty. It is text, so that no time zone can move it. */
export type DateFieldProps = {
  label: string;
  value: string;
  invalid: boolean;
  onChange(day: string): void;
  onSettle?(): void;
};
