import type { MarkFont } from '../edit/fonts';
import { boundsOf, turnedBounds, type Rect, type Size } from '../geometry/shapes';

export const MAX_TEXT_LENGTH = 500;
export const MAX_DESIGN_LAYERS = 20;

export type TextStyle = Readonly<{ font: MarkFont; color: string; outlineColor?: string; shadow: boolean }>;

export const DEFAULT_TEXT_STYLE: TextStyle = { font: 'sans', color: '#ffffff', shadow: false };

/** Lengths in a design are fractions of the side of its square canvas. `x` and `y` are the layer's centre. */
type OnCanvas = Readonly<{ x: number; y: number; size: number; rotationDeg: number }>;

/** Its `size` is that of its letters. */
export type TextLayer = OnCanvas & Readonly<{ kind: 'text'; text: string; style: TextStyle }>;
/** Its `size` is its width. */
export type ImageLayer = OnCanvas & Readonly<{ kind: 'image'; imageUri: string }>;
export type DesignLayer = TextLayer | ImageLayer;

export const LAYER_SIZE_RANGE = { min: 0.02, max: 1 } as const;

export const CENTRED = { x: 0.5, y: 0.5, rotationDeg: 0 } as const;

export const BACKGROUNDS = ['none', 'solid', 'gradient', 'blur'] as const;
export type Background = (typeof BACKGROUNDS)[number];

export const DEFAULT_BG_COLORS = ['#000000', '#555555'] as const;

/** Sets a blurred background off from a picture that is smooth anyway. */
export const FROST = '#ffffff24';

/** What a watermark shows. The canvas is only where it was laid out: the mark is cut to what is on it. */
export type Design = Readonly<{
  /** Bottom first. */
  layers: readonly DesignLayer[];
  background: Background;
  /** A solid background has the first. A gradient runs from the first at the top left to the second. */
  bgColors: readonly [string, string];
}>;

export const designOfLayer = (layer: DesignLayer): Design => ({
  layers: [layer],
  background: 'none',
  bgColors: DEFAULT_BG_COLORS,
});

/** In multiples of the shorter side of what a background surrounds. */
const PADDING = 0.2;

/** The part of the canvas that a design's mark is cut to. `sizes` are those of its layers before they are turned. */
export function designExtent({ layers, background }: Design, sizes: readonly Size[]): Rect {
  const content = boundsOf(
    layers.map(({ x, y, rotationDeg }, i) => {
      const { width, height } = turnedBounds(sizes[i]!, rotationDeg);
      return { x: x - width / 2, y: y - height / 2, width, height };
    }),
  );
  const padding = background === 'none' ? 0 : PADDING * Math.min(content.width, content.height);
  const { x, y, width, height } = content;
  return { x: x - padding, y: y - padding, width: width + 2 * padding, height: height + 2 * padding };
}

/** The radius of the corners of a background of this size. */
export const backgroundCorner = ({ width, height }: Size): number => 0.14 * Math.min(width, height);

/** The same design with its images at other places. */
export const mapImages = (design: Design, move: (uri: string) => string): Design => ({
  ...design,
  layers: design.layers.map((layer) => (layer.kind === 'image' ? { ...layer, imageUri: move(layer.imageUri) } : layer)),
});

export const imagesOf = ({ layers }: Design): string[] => [
  ...new Set(layers.flatMap((layer) => (layer.kind === 'image' ? [layer.imageUri] : []))),
];
