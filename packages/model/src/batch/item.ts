import { readableSizePt } from '../edit/defaults';
import type { EditSpec, OverlayLayer, StampStyle } from '../edit/types';
import type { Size } from '../geometry/shapes';
import type { ClockFix } from '../time/clockFix';

export const MAX_BATCH_FILES = 500;

/** What the shared edit is made for. `itemEdit` fits it to a small picture. */
export const ORDINARY_PICTURE: Size = { width: 1920, height: 1080 };

/** Fields to put over an object's. Null takes one away, since JSON has no undefined. */
export type Patch = Readonly<Record<string, unknown>>;

export type LayerPatch = Readonly<{ index: number; kind: OverlayLayer['kind']; fields: Patch; style: Patch }>;

export type OwnTime = Pick<StampStyle, 'source' | 'customEpochMs'>;

/** Where one file of a batch departs from the shared edit. All else follows that edit. */
export type ItemAdjustments = Readonly<{
  /** For every stamp on the file, also one that is added later. */
  time?: OwnTime;
  clock?: Patch;
  layers?: readonly LayerPatch[];
}>;

export const patched = <T extends object>(base: T, patch: Patch = {}): T =>
  Object.fromEntries(
    Object.entries({ ...base, ...patch }).filter(([, value]) => value !== null && value !== undefined),
  ) as T;

/** Only a stamp and a text have a style. */
export function patchedLayer(layer: OverlayLayer, fields: Patch, style: Patch): OverlayLayer {
  const next = patched(layer, fields);
  const isStyled = next.kind === 'timestamp' || 'text' in next;
  const base = 'style' in layer ? layer.style : {};
  return patched(next, { style: isStyled ? patched(base, style) : null });
}

function itemLayer(shared: OverlayLayer, index: number, own: ItemAdjustments | null, picture: Size): OverlayLayer {
  const patch = own?.layers?.find((each) => each.index === index && each.kind === shared.kind);
  const layer = patch ? patchedLayer(shared, patch.fields, patch.style) : shared;
  if (layer.kind !== 'timestamp') return layer;
  // As for a single file, the shared size grows on a picture that is too small for it to be read.
  const size = { sizePt: readableSizePt(picture, layer.style.sizePt) };
  const time = own?.time && { source: own.time.source, customEpochMs: own.time.customEpochMs };
  return { ...layer, style: patched(layer.style, { ...size, ...patch?.style, ...time }) };
}

/** The edit of one file of a batch. The preview and the export both ask here. */
export const itemEdit = (shared: EditSpec, own: ItemAdjustments | null, picture: Size): EditSpec => ({
  ...shared,
  clock: patched<ClockFix>(shared.clock, own?.clock),
  overlays: shared.overlays.map((layer, index) => itemLayer(layer, index, own, picture)),
});
