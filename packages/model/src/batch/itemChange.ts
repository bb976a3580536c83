import { readableSizePt } from '../edit/defaults';
import { stampsOf } from '../edit/overlays';
import type { EditSpec, OverlayLayer } from '../edit/types';
import type { Size } from '../geometry/shapes';
import {
  itemEdit,
  patched,
  patchedLayer,
  type ItemAdjustments,
  type LayerPatch,
  type OwnTime,
  type Patch,
} from './item';

/** Whom a change is for. */
export type Scope = 'all' | 'one';

type Split<Shared, Own> = { shared: Shared; own: Own };

const TIME = ['source', 'customEpochMs'];
const CONTENT = ['text', 'imageUri', 'design', 'templateId'];
/** Fields that mean something only together: an offset from another anchor is another place. */
const GROUPS = [['anchor', 'offsetX', 'offsetY'], CONTENT];

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
const isEmpty = (patch: object): boolean => Object.keys(patch).length === 0;
const styleOf = (layer: OverlayLayer): Patch => ('style' in layer ? layer.style : {});
const hasContent = (fields: Patch): boolean => CONTENT.some((key) => key in fields);

const without = (patch: Patch, keys: string[]): Patch =>
  Object.fromEntries(Object.entries(patch).filter(([key]) => !keys.includes(key)));

function difference(from: Patch, to: Patch): Patch {
  const changed = Object.keys({ ...from, ...to }).filter((key) => !same(from[key], to[key]));
  const keys = changed.flatMap((key) => GROUPS.find((group) => group.includes(key)) ?? key);
  return Object.fromEntries(keys.map((key) => [key, to[key] ?? null]));
}

/** A file's patch after a change for it alone. A field that is back at the shared value follows that again. */
function kept(own: Patch, change: Patch, shared: Patch): Patch {
  const merged = { ...own, ...change };
  const departs = difference(shared, patched(shared, merged));
  return without(
    merged,
    Object.keys(change).filter((key) => !(key in departs)),
  );
}

type Patches = Pick<LayerPatch, 'fields' | 'style'>;

function changeLayer(
  { shared, own }: Split<OverlayLayer, Patches>,
  shown: OverlayLayer,
  next: OverlayLayer,
  scope: Scope,
): Split<OverlayLayer, Patches> {
  if (same(shown, next)) return { shared, own };
  const fields = without(difference(shown, next), ['style']);
  const style = 'style' in next ? without(difference(styleOf(shown), next.style), TIME) : {};
  // A mark of its own carries its whole style, since the shared mark may be an image and have none.
  const ownStyle = (ownFields: Patch, change: Patch): Patch =>
    hasContent(ownFields) ? styleOf(next) : kept(own.style, change, styleOf(shared));
  if (scope === 'one') {
    const ownFields = kept(own.fields, fields, shared);
    const backToShared = hasContent(own.fields) && !hasContent(ownFields);
    return {
      shared,
      own: {
        fields: ownFields,
        style: backToShared ? difference(styleOf(shared), styleOf(next)) : ownStyle(ownFields, style),
      },
    };
  }
  const ownFields = without(own.fields, Object.keys(fields));
  if (hasContent(ownFields))
    return { shared: patchedLayer(shared, fields, {}), own: { fields: ownFields, style: styleOf(next) } };
  const forAll = hasContent(own.fields) ? difference(styleOf(shared), styleOf(next)) : style;
  const left = hasContent(own.fields) ? {} : without(own.style, Object.keys(style));
  return { shared: patchedLayer(shared, fields, forAll), own: { fields: ownFields, style: left } };
}

/** A size that is chosen while looking at a small picture holds there, though a shared one would grow on it. */
function chosenSize(shown: OverlayLayer, next: OverlayLayer, picture: Size): Patch {
  if (next.kind !== 'timestamp') return {};
  const { sizePt } = next.style;
  return sizePt !== styleOf(shown).sizePt && sizePt < readableSizePt(picture, sizePt) ? { sizePt } : {};
}

function timeOf(edit: EditSpec): OwnTime | undefined {
  const style = stampsOf(edit)[0]?.style;
  return style && { source: style.source, customEpochMs: style.customEpochMs };
}

/** Null if nothing is left. */
export function tidyAdjustments({ time, clock = {}, layers = [] }: ItemAdjustments): ItemAdjustments | null {
  const used = layers.filter(({ fields, style }) => !isEmpty(fields) || !isEmpty(style));
  const own = { ...(time && { time }), ...(!isEmpty(clock) && { clock }), ...(used.length > 0 && { layers: used }) };
  return isEmpty(own) ? null : own;
}

/** A file with a correction of its own keeps any further one to itself, as that is worked out from the first. */
export const clockScope = (own: ItemAdjustments | null, scope: Scope): Scope =>
  own?.clock && !isEmpty(without(own.clock, ['repeat'])) ? 'one' : scope;

/**
 * Turns the edit that a file shows into `next`, by changing the shared edit or the file's own adjustments. Only what
 * differs is taken. Whatever the scope, a typed time is the file's own, and an added overlay is everyone's.
 */
export function changeItem(
  { shared, own }: Split<EditSpec, ItemAdjustments | null>,
  picture: Size,
  next: EditSpec,
  scope: Scope,
): Split<EditSpec, ItemAdjustments | null> {
  const shown = itemEdit(shared, own, picture);
  const layers = shown.overlays.map((layer, index) => {
    const patch = own?.layers?.find((each) => each.index === index) ?? { fields: {}, style: {} };
    const asked = next.overlays[index] ?? layer;
    const split = changeLayer({ shared: shared.overlays[index]!, own: patch }, layer, asked, scope);
    return { ...split, own: { ...split.own, style: { ...split.own.style, ...chosenSize(layer, asked, picture) } } };
  });
  let overlays = [...layers.map((layer) => layer.shared), ...next.overlays.slice(layers.length)];

  let time = own?.time;
  const wanted = timeOf(next);
  if (wanted && timeOf(shown) && !same(wanted, timeOf(shown))) {
    const forAll = scope === 'all' && wanted.source !== 'custom';
    time = forAll || same(wanted, timeOf(shared)) ? undefined : wanted;
    if (forAll) overlays = overlays.map((each) => (each.kind === 'timestamp' ? patchedLayer(each, {}, wanted) : each));
  }

  const clock = difference(shown.clock, next.clock);
  // Which of two equal clock faces is meant is a fact about one file.
  const clockForAll = clockScope(own, scope) === 'all' ? without(clock, ['repeat']) : {};
  return {
    shared: { ...shared, clock: patched(shared.clock, clockForAll), overlays },
    own: tidyAdjustments({
      time,
      clock: kept(own?.clock ?? {}, without(clock, Object.keys(clockForAll)), shared.clock),
      layers: layers.map((layer, index) => ({ index, kind: layer.shared.kind, ...layer.own })),
    }),
  };
}

/** A file's adjustments once the shared overlays are those that `order` lists by their old places. */
export const withLayerPatchesIn = (own: ItemAdjustments | null, order: readonly number[]): ItemAdjustments | null =>
  own?.layers
    ? tidyAdjustments({
        ...own,
        layers: order.flatMap((old, index) =>
          own.layers!.filter((patch) => patch.index === old).map((patch) => ({ ...patch, index })),
        ),
      })
    : own;
