/** The side of the square in which a sticker is drawn, and the width of its line there. */
export const STICKER_SIDE = 100;
export const STICKER_LINE = 8;

/** SVG paths, to be stroked with round ends and corners. */
export const STICKER_PATHS = {
  arrow: 'M10 50H90M62 22L90 50L62 78',
  circle: 'M50 8A42 42 0 1 1 50 92A42 42 0 1 1 50 8Z',
  tick: 'M12 54L38 80L88 22',
  cross: 'M16 16L84 84M84 16L16 84',
  square: 'M10 10H90V90H10Z',
  warning: 'M50 11L92 87H8ZM50 40V60M50 73.5V74',
  question: 'M27 32C27 2 73 2 73 32C73 50 50 48 50 68M50 87.5V88',
  pin: 'M50 91C30 68 19 55 19 40A31 31 0 0 1 81 40C81 55 70 68 50 91ZM50 31A9 9 0 1 1 50 49A9 9 0 1 1 50 31Z',
  star: 'M50 10L62 38L92 40L69 60L76 89L50 74L24 89L31 60L8 40L38 38Z',
  heart: 'M50 87C22 66 9 52 9 36C9 12 42 8 50 31C58 8 91 12 91 36C91 52 78 66 50 87Z',
} as const;

export type StickerName = keyof typeof STICKER_PATHS;
export const STICKERS = Object.keys(STICKER_PATHS) as StickerName[];

export const DEFAULT_STICKER = { color: '#ff3b30', scale: 0.2 } as const;
