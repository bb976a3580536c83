import { place, type Placement } from '../geometry/placement';
import { lengthScale, turnedBounds, type Point, type Size } from '../geometry/shapes';
import type { StickerName } from '../image/stickers';
import { CENTRED, designOfLayer, type Design, type TextStyle } from './design';

export const REPEAT_MODES = ['once', 'grid'] as const;

export const SCALE_RANGE = { min: 0.05, max: 1 } as const;
export const GRID_SPACING_RANGE = { min: 0, max: 200 } as const;

/** How a mark lies on a picture. A template remembers all of it. */
export type MarkPlacement = Placement &
  Readonly<{
    /** The mark's width before it is turned, as a fraction of the frame's. */
    scale: number;
    opacity: number;
    /** Clockwise, from -180 to 180. A grid turns as a whole. */
    rotationDeg: number;
    repeat: (typeof REPEAT_MODES)[number];
    /** Pixels on a frame whose short side is 1080. */
    gridSpacing: number;
    /** Whether every other row is moved by half a step. */
    stagger: boolean;
  }>;

export const DEFAULT_MARK_PLACEMENT: MarkPlacement = {
  anchor: 4,
  offsetX: 0,
  offsetY: 0,
  scale: 0.3,
  opacity: 0.8,
  rotationDeg: 0,
  repeat: 'once',
  gridSpacing: 80,
  stagger: true,
};

/** A template's design is copied into the edit, so that a later change to the template leaves the project alone. */
export type MarkContent = Readonly<
  { text: string; style: TextStyle } | { imageUri: string } | { design: Design; templateId?: string }
>;

export type WatermarkLayer = Readonly<{ kind: 'watermark' }> & MarkPlacement & MarkContent;

export type TextOverlay = MarkPlacement & Readonly<{ kind: 'text'; text: string; style: TextStyle }>;
export type StickerLayer = MarkPlacement & Readonly<{ kind: 'sticker'; sticker: StickerName; color: string }>;

/** Every overlay that is placed, sized and turned as a watermark is. */
export type MarkLayer = WatermarkLayer | TextOverlay | StickerLayer;

const hasText = (layer: MarkLayer): boolean =>
  layer.kind !== 'sticker' && designOf(layer).layers.some(({ kind }) => kind === 'text');

export function markPlacementOf(layer: MarkPlacement): MarkPlacement {
  const { anchor, offsetX, offsetY, scale, opacity, rotationDeg, repeat, gridSpacing, stagger } = layer;
  return { anchor, offsetX, offsetY, scale, opacity, rotationDeg, repeat, gridSpacing, stagger };
}

export function designOf(content: MarkContent): Design {
  if ('design' in content) return content.design;
  return designOfLayer(
    'text' in content
      ? { kind: 'text', ...CENTRED, size: 0.1, text: content.text, style: content.style }
      : { kind: 'image', ...CENTRED, size: 0.5, imageUri: content.imageUri },
  );
}

/** What a mark of this size must be multiplied by, at most 1, for all of it to be inside the frame once it is turned. */
function shareThatFits(size: Size, rotationDeg: number, frame: Size): number {
  const bounds = turnedBounds(size, rotationDeg);
  return Math.min(1, frame.width / bounds.width, frame.height / bounds.height);
}

function askedSize({ scale }: MarkPlacement, shape: Size, frame: Size): Size {
  const width = scale * frame.width;
  return { width, height: (width * shape.height) / shape.width };
}

/** The mark's scale, lowered to a whole percent at which all of it is inside the frame, as far as the range allows. */
export function fittingScale(layer: MarkPlacement, shape: Size, frame: Size): number {
  const fit = shareThatFits(askedSize(layer, shape, frame), layer.rotationDeg, frame);
  return fit === 1 ? layer.scale : Math.max(SCALE_RANGE.min, Math.floor(100 * fit * layer.scale) / 100);
}

/** The mark's size before it is turned. A single mark with text in it shrinks until all of it is inside the frame. */
export function markSize(layer: MarkLayer, shape: Size, frame: Size): Size {
  const asked = askedSize(layer, shape, frame);
  if (layer.repeat === 'grid' || !hasText(layer)) return asked;
  const fit = shareThatFits(asked, layer.rotationDeg, frame);
  return { width: asked.width * fit, height: asked.height * fit };
}

/** A grid covers the whole frame, so no corner is kept from it. */
export const keptFrom = (layer: Placement | MarkPlacement, kept?: Point): Point | undefined =>
  'repeat' in layer && layer.repeat === 'grid' ? undefined : kept;

/** Where the centre of a mark of this size lies. A grid has one of its tiles there. */
export function markCentre(layer: MarkPlacement, size: Size, frame: Size, kept?: Point): Point {
  const bounds = turnedBounds(size, layer.rotationDeg);
  const { x, y } = place(layer, bounds, frame, keptFrom(layer, kept));
  return { x: x + bounds.width / 2, y: y + bounds.height / 2 };
}

/** From one tile of a grid to the next, along its rows and across them. */
export function gridPitch({ gridSpacing }: MarkPlacement, size: Size, frame: Size): Size {
  const gap = gridSpacing * lengthScale(frame);
  return { width: size.width + gap, height: size.height + gap };
}

/** How far the picture behind a "blur" background is blurred, in pixels of the frame. */
export const backdropRadius = (frame: Size): number => 16 * lengthScale(frame);
