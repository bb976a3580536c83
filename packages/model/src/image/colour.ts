export const FILTERS = ['none', 'mono', 'sepia', 'vivid', 'cool', 'warm', 'fade'] as const;
export type FilterName = (typeof FILTERS)[number];

/** `intensity` runs from 0 to 1. */
export type Filter = Readonly<{ name: FilterName; intensity: number }>;

export const ADJUSTMENTS = ['brightness', 'contrast', 'saturation'] as const;

/** Each runs from -1 to 1, and 0 changes nothing. */
export type Adjustments = Readonly<Record<(typeof ADJUSTMENTS)[number], number>>;

export const NO_ADJUSTMENTS: Adjustments = { brightness: 0, contrast: 0, saturation: 0 };

/** How much red, green and blue (0 to 255) go into one channel, and what is added. */
type Row = readonly [red: number, green: number, blue: number, base: number];

/** Every filter and adjustment is one of these, so any number of them costs one pass over the pixels. */
export type ColourMatrix = readonly [red: Row, green: Row, blue: Row];

const matrixOf = (cell: (row: number, column: number) => number): ColourMatrix => {
  const row = (i: number): Row => [cell(i, 0), cell(i, 1), cell(i, 2), cell(i, 3)];
  return [row(0), row(1), row(2)];
};

const gains = (factors: readonly number[], bases: readonly number[] = [0, 0, 0]): ColourMatrix =>
  matrixOf((row, column) => (column === 3 ? bases[row]! : row === column ? factors[row]! : 0));

const UNCHANGED = gains([1, 1, 1]);

const mix = (a: ColourMatrix, b: ColourMatrix, share: number): ColourMatrix =>
  matrixOf((row, column) => a[row]![column]! + (b[row]![column]! - a[row]![column]!) * share);

const inTurn = (...steps: ColourMatrix[]): ColourMatrix =>
  steps.reduce((first, then) =>
    matrixOf((row, column) =>
      first.reduce((sum, from, i) => sum + then[row]![i]! * from[column]!, column === 3 ? then[row]![3] : 0),
    ),
  );

const GREY = matrixOf((_, column) => [0.2126, 0.7152, 0.0722, 0][column]!);

const saturate = (factor: number): ColourMatrix => mix(GREY, UNCHANGED, factor);

/** Scales all three channels around the level `pivot`. */
const stretch = (factor: number, pivot: number): ColourMatrix =>
  gains(Array(3).fill(factor), Array(3).fill(pivot * (1 - factor)));

const LOOKS: Record<FilterName, ColourMatrix> = {
  none: UNCHANGED,
  mono: GREY,
  sepia: inTurn(GREY, gains([0.96, 0.9, 0.76], [26, 10, 0])),
  vivid: inTurn(saturate(1.45), stretch(1.1, 128)),
  cool: gains([0.88, 0.99, 1.08], [0, 2, 10]),
  warm: gains([1.08, 1, 0.86], [8, 2, 0]),
  fade: inTurn(saturate(0.7), stretch(0.76, 160)),
};

/** What an edit does to a photo's colours: its filters in turn, then its adjustments. Null if that is nothing. */
export function colourMatrix({
  filters,
  adjust,
}: {
  filters: readonly Filter[];
  adjust: Adjustments;
}): ColourMatrix | null {
  const { brightness, contrast, saturation } = adjust;
  const matrix = inTurn(
    ...filters.map(({ name, intensity }) => mix(UNCHANGED, LOOKS[name], intensity)),
    // Black stays black, as when a camera lets in more or less light.
    stretch(2 ** brightness, 0),
    stretch(2 ** contrast, 128),
    saturate(1 + saturation),
  );
  const changes = matrix.some((row, i) => row.some((value, column) => Math.abs(value - UNCHANGED[i]![column]!) > 1e-9));
  return changes ? matrix : null;
}
