/** Colours to put on a picture. They are content, so they are the same in light and dark. */
export const INKS = {
  white: '#ffffff',
  black: '#000000',
  smoke: '#00000099',
  amber: '#ff9a1f',
  yellow: '#ffe433',
  red: '#e5322d',
  green: '#3ddc6a',
  blue: '#1565d8',
} as const;

export type InkName = keyof typeof INKS;

export const TEXT_INKS = ['white', 'black', 'amber', 'yellow', 'red', 'green'] as const;
