/** Lengths here are in units of which a digit is `DIGIT_HEIGHT` tall. */
export const DIGIT_HEIGHT = 100;

const WIDTH = 54;
const HALF_STROKE = 5.5;
const JOINT = 2;
const SPACING = 14;
const SLANT = 0.12;

type Corner = readonly [x: number, y: number];

const [LEFT, RIGHT] = [HALF_STROKE, WIDTH - HALF_STROKE];
const [TOP, MIDDLE, BOTTOM] = [HALF_STROKE, DIGIT_HEIGHT / 2, DIGIT_HEIGHT - HALF_STROKE];

function across(y: number, from = LEFT, to = RIGHT): Corner[] {
  const [start, end] = [from + JOINT, to - JOINT];
  return [
    [start, y],
    [start + HALF_STROKE, y - HALF_STROKE],
    [end - HALF_STROKE, y - HALF_STROKE],
    [end, y],
    [end - HALF_STROKE, y + HALF_STROKE],
    [start + HALF_STROKE, y + HALF_STROKE],
  ];
}

const down = (x: number, from: number, to: number): Corner[] => across(x, from, to).map(([a, b]) => [b, a]);

const dot = (y: number): Corner[] => [
  [0, y - HALF_STROKE],
  [2 * HALF_STROKE, y - HALF_STROKE],
  [2 * HALF_STROKE, y + HALF_STROKE],
  [0, y + HALF_STROKE],
];

const SEGMENTS = {
  a: across(TOP),
  b: down(RIGHT, TOP, MIDDLE),
  c: down(RIGHT, MIDDLE, BOTTOM),
  d: across(BOTTOM),
  e: down(LEFT, MIDDLE, BOTTOM),
  f: down(LEFT, TOP, MIDDLE),
  g: across(MIDDLE),
};

const LIT: Record<string, string> = {
  '0': 'abcdef',
  '1': 'bc',
  '2': 'abdeg',
  '3': 'abcdg',
  '4': 'bcfg',
  '5': 'acdfg',
  '6': 'acdefg',
  '7': 'abc',
  '8': 'abcdefg',
  '9': 'abcdfg',
  '-': 'g',
  _: '',
};

/** The narrow marks between digits. */
const MARKS: Record<string, Corner[][]> = { ':': [dot(30), dot(70)], "'": [down(HALF_STROKE, 0, 34)] };

/** SVG paths of the lit and the unlit segments. `_` is an unlit digit, and any unknown character is a gap. */
export function sevenSegment(text: string): { lit: string; unlit: string; width: number } {
  const paths = { lit: '', unlit: '' };
  let x = 0;
  const outline = (corners: Corner[]): string =>
    `M${corners.map(([dx, y]) => `${(x + dx + (DIGIT_HEIGHT - y) * SLANT).toFixed(1)} ${y}`).join('L')}Z`;
  for (const character of text) {
    const lit = LIT[character];
    if (lit === undefined) {
      paths.lit += MARKS[character]?.map(outline).join('') ?? '';
      x += (character in MARKS ? 2 * HALF_STROKE : WIDTH / 2) + SPACING;
    } else {
      for (const [name, corners] of Object.entries(SEGMENTS))
        paths[lit.includes(name) ? 'lit' : 'unlit'] += outline(corners);
      x += WIDTH + SPACING;
    }
  }
  return { ...paths, width: x - SPACING + DIGIT_HEIGHT * SLANT };
}
