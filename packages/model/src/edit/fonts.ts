/** The bundled fonts. Each has digits of one width, so a running clock does not jitter. */
export const STAMP_FONTS = ['sans', 'mono', 'serif', 'condensed', 'camcorder', 'lcd'] as const;
export type StampFont = (typeof STAMP_FONTS)[number];
