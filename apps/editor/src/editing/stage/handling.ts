import type { EditSpec, OverlayLayer } from '@video-stamp/model';

/** What an editor does when the overlays on its stage are touched. */
export type Handling = {
  selected: number | undefined;
  onPress(index: number): void;
  onTap(index: number): void;
  onChange(index: number, layer: OverlayLayer): void;
};

export type LayerHandling = { selected: boolean; onPress(): void; onTap(): void; onChange(layer: OverlayLayer): void };

export const handlingOf = (handling: Handling, { overlays }: EditSpec, index: number): LayerHandling => ({
  // A stamp has no handles, so by itself it needs no outline.
  selected: index === handling.selected && (overlays.length > 1 || overlays[index]?.kind !== 'timestamp'),
  onPress: () => handling.onPress(index),
  onTap: () => handling.onTap(index),
  onChange: (layer) => handling.onChange(index, layer),
});
