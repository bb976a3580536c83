import type { EditSpec, OverlayLayer } from './types';

/** Replaces the overlay at `index`, or adds one on top when `index` is their count. */
export const withOverlay = (edit: EditSpec, index: number, layer: OverlayLayer): EditSpec => ({
  ...edit,
  overlays: [...edit.overlays.slice(0, index), layer, ...edit.overlays.slice(index + 1)],
});
