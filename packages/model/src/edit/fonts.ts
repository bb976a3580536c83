/** The bundled fonts. Each has digits of one width, so a running clock does not jitter. */
export const STAMP_FONTS = ['sans', 'mono', 'serif', 'condensed', 'camcorder', 'lcd'] as const;
export type StampFont = (typeof STAMP_FONTS)[number];

/** Text that does not tick may also use faces whose digits differ in width. */
export const MARK_FONTS = [
  'sans',
  'elegant',
  'script',
  'poster',
  'serif',
  'condensed',
  'mono',
  'camcorder',
  'lcd',
] as const;
export type MarkFont = (typeof MARK_FONTS)[number];
