import { placementOfPose, type Pose } from '../geometry/pose';
import { clamp, type Point, type Size } from '../geometry/shapes';
import { designOf, markCentre, markSize, SCALE_RANGE, type MarkLayer, type WatermarkLayer } from '../mark/watermark';
import { EMPTY_EDIT } from './defaults';
import type { EditSpec, OverlayLayer, TimestampLayer } from './types';

/** Replaces the overlay at `index`, or adds one on top when `index` is their count. */
export const withOverlay = (edit: EditSpec, index: number, layer: OverlayLayer): EditSpec => ({
  ...edit,
  overlays: [...edit.overlays.slice(0, index), layer, ...edit.overlays.slice(index + 1)],
});

/** Keeps the overlays that `order` lists by their places, bottom first. */
export const withOverlaysIn = (edit: EditSpec, order: readonly number[]): EditSpec => ({
  ...edit,
  overlays: order.flatMap((index) => edit.overlays[index] ?? []),
});

export const stampsOf = ({ overlays }: EditSpec): TimestampLayer[] =>
  overlays.filter((layer) => layer.kind === 'timestamp');

export const marksOf = ({ overlays }: EditSpec): WatermarkLayer[] =>
  overlays.filter((layer) => layer.kind === 'watermark');

/** The marks that blur what is behind them. No sprite can show that, so the preview needs the engine's frames. */
export const blurringMarksOf = (edit: EditSpec): WatermarkLayer[] =>
  marksOf(edit).filter((layer) => designOf(layer).background === 'blur');

/** Only as much of an edit as changes the picture under the overlays. */
export const pictureEditOf = (edit: EditSpec): EditSpec => ({
  ...EMPTY_EDIT,
  rotation: edit.rotation,
  crop: edit.crop,
  filters: edit.filters,
  adjust: edit.adjust,
  blurs: edit.blurs,
  overlays: blurringMarksOf(edit),
  // It moves those marks, and their blurs with them.
  appMark: edit.appMark,
});

/** How a mark whose tile has this `shape` lies on a frame. */
export function poseOfMark(layer: MarkLayer, shape: Size, frame: Size, kept?: Point): Pose {
  const size = markSize(layer, shape, frame);
  return { centre: markCentre(layer, size, frame, kept), size, rotationDeg: layer.rotationDeg };
}

/** The mark after fingers took it from `start` to `end`. A text that was shrunk to fit keeps its scale if only moved. */
export function markAtPose<Layer extends MarkLayer>(layer: Layer, start: Pose, end: Pose, frame: Size): Layer {
  const resized = clamp(end.size.width / frame.width, SCALE_RANGE.min, SCALE_RANGE.max);
  const scale = end.size.width === start.size.width ? layer.scale : resized;
  const turned = { ...layer, scale, rotationDeg: end.rotationDeg };
  return { ...turned, ...placementOfPose({ ...end, size: markSize(turned, end.size, frame) }, frame) };
}
