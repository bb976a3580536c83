import { designOf, type WatermarkLayer } from '../mark/watermark';
import type { EditSpec, OverlayLayer, TimestampLayer } from './types';

/** Replaces the overlay at `index`, or adds one on top when `index` is their count. */
export const withOverlay = (edit: EditSpec, index: number, layer: OverlayLayer): EditSpec => ({
  ...edit,
  overlays: [...edit.overlays.slice(0, index), layer, ...edit.overlays.slice(index + 1)],
});

export const stampsOf = ({ overlays }: EditSpec): TimestampLayer[] =>
  overlays.filter((layer) => layer.kind === 'timestamp');

export const marksOf = ({ overlays }: EditSpec): WatermarkLayer[] =>
  overlays.filter((layer) => layer.kind === 'watermark');

/** The marks that blur what is behind them. No sprite can show that, so the preview needs the engine's frames. */
export const blurringMarksOf = (edit: EditSpec): WatermarkLayer[] =>
  marksOf(edit).filter((layer) => designOf(layer).background === 'blur');
