/** Whether `#rgb`, `#rrggbb` or `#rrggbbaa` shows better against white than against black. */
export function isDarkInk(colour: string): boolean {
  const digits = colour.length === '#rgb'.length ? colour.replace(/\w/g, '$&$&') : colour;
  const channel = (at: number): number => parseInt(digits.slice(at, at + 2), 16) / 255;
  return 0.299 * channel(1) + 0.587 * channel(3) + 0.114 * channel(5) < 0.5;
}
