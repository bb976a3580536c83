import type { EditSpec, OverlayLayer, Point, Size } from '@video-stamp/model';
import type { ReactElement } from 'react';

/** One finger's move. `keep` is false if a second finger or the system took over. */
export type Drag = { move(to: Point): void; end(keep: boolean): void };

/** What a tool does with the picture itself. Points lie on `frame`, which grows with the zoom. */
export type Surface = {
  tap(at: Point, frame: Size): void;
  /** With it, overlays take no touches. Where it gives nothing, the finger pans. */
  drag?(from: Point, frame: Size): Drag | undefined;
  over?(frame: Size): ReactElement;
};

/** What an editor does when the overlays on its stage are touched. */
export type Handling = {
  selected: number | undefined;
  onPress(index: number): void;
  onTap(index: number): void;
  /** A tap on the picture, away from the selected overlay. */
  onTapBeside?(): void;
  /** A swipe on the picture, away from the overlays: 1 for the next picture, -1 for the one before. */
  onSwipe?(by: number): void;
  onChange(index: number, layer: OverlayLayer): void;
  /** Gives the size of the upright box around an overlay, in fractions of the frame. */
  onMeasure(index: number, share: Size): void;
};

export type LayerHandling = {
  selected: boolean;
  onPress(): void;
  onTap(): void;
  onTapBeside?(): void;
  onSwipe?(by: number): void;
  onChange(layer: OverlayLayer): void;
  onMeasure(share: Size): void;
};

export const handlingOf = (handling: Handling, { overlays }: EditSpec, index: number): LayerHandling => ({
  // A stamp has no handles, so by itself it needs no outline.
  selected: index === handling.selected && (overlays.length > 1 || overlays[index]?.kind !== 'timestamp'),
  onPress: () => handling.onPress(index),
  onTap: () => handling.onTap(index),
  onTapBeside: handling.onTapBeside,
  onSwipe: handling.onSwipe,
  onChange: (layer) => handling.onChange(index, layer),
  onMeasure: (share) => handling.onMeasure(index, share),
});
