import { moved } from '../edit/moved';
import { clamp, type Size } from '../geometry/shapes';
import { isBlankText } from './blank';
import {
  CENTRED,
  DEFAULT_BG_COLORS,
  DEFAULT_TEXT_STYLE,
  LAYER_SIZE_RANGE,
  type Design,
  type DesignLayer,
  type ImageLayer,
  type TextLayer,
} from './design';

/** The id follows a layer through changes of order and through undo. */
export type SketchLayer = Readonly<{ id: number; layer: DesignLayer }>;

/** A design that is being worked on. It may have no layers yet, or a text that is still blank. */
export type Sketch = Omit<Design, 'layers'> & Readonly<{ layers: readonly SketchLayer[] }>;

export const EMPTY_SKETCH: Sketch = { layers: [], background: 'none', bgColors: DEFAULT_BG_COLORS };

export const isBlank = (layer: DesignLayer): boolean => layer.kind === 'text' && isBlankText(layer.text);

/** Null while there is nothing to draw. */
export function designOfSketch(sketch: Sketch): Design | null {
  const layers = sketch.layers.map(({ layer }) => layer).filter((layer) => !isBlank(layer));
  return layers.length > 0 ? { ...sketch, layers } : null;
}

export const withLayer = (sketch: Sketch, id: number, layer: DesignLayer): Sketch => ({
  ...sketch,
  layers: sketch.layers.map((each) => (each.id === id ? { id, layer } : each)),
});

export const withoutLayer = (sketch: Sketch, id: number): Sketch => ({
  ...sketch,
  layers: sketch.layers.filter((each) => each.id !== id),
});

/** Moves a layer towards the top by `places`, or towards the bottom if that is negative. */
export function withLayerRaised(sketch: Sketch, id: number, places: number): Sketch {
  const from = sketch.layers.findIndex((each) => each.id === id);
  if (from < 0) return sketch;
  return { ...sketch, layers: moved(sketch.layers, from, from + places) };
}

const ROWS = [0.5, 0.7, 0.3, 0.86, 0.14];
const ROW_CLEARANCE = 0.12;

/** A new layer takes a row of its own while one is free, so that it hides nothing. */
const freeRow = ({ layers }: Sketch): number =>
  ROWS.find((row) => layers.every(({ layer }) => Math.abs(layer.y - row) > ROW_CLEARANCE)) ?? CENTRED.y;

export const newTextLayer = (sketch: Sketch): TextLayer => ({
  kind: 'text',
  ...CENTRED,
  y: freeRow(sketch),
  size: 0.14,
  text: '',
  style: DEFAULT_TEXT_STYLE,
});

export const newImageLayer = (sketch: Sketch, imageUri: string): ImageLayer => ({
  kind: 'image',
  ...CENTRED,
  y: freeRow(sketch),
  size: 0.3,
  imageUri,
});

/** `shape` is what a layer measures when its size is 1. */
export const layerBox = ({ size }: DesignLayer, shape: Size): Size => ({
  width: shape.width * size,
  height: shape.height * size,
});

const FITTED_SHARE = 0.86;

/** The layer, made smaller if it is too large for the canvas. */
export function fitLayer(layer: DesignLayer, shape: Size): DesignLayer {
  const largest = FITTED_SHARE / Math.max(shape.width, shape.height);
  return layer.size > largest ? { ...layer, size: Math.max(largest, LAYER_SIZE_RANGE.min) } : layer;
}

export type LayerPose = Pick<DesignLayer, 'x' | 'y' | 'size' | 'rotationDeg'>;

/** The layer in another pose, kept within what a design allows. */
export function poseLayer(layer: DesignLayer, pose: Partial<LayerPose>): DesignLayer {
  const { x, y, size, rotationDeg } = { ...layer, ...pose };
  return {
    ...layer,
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    size: clamp(size, LAYER_SIZE_RANGE.min, LAYER_SIZE_RANGE.max),
    rotationDeg: clamp(rotationDeg, -180, 180),
  };
}
