import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_TIMESTAMP, EMPTY_EDIT } from '../edit/defaults';
import { withOverlay, withOverlaysIn } from '../edit/overlays';
import { parseEdit } from '../edit/schema';
import { markPlacementOf } from '../mark/watermark';
import { itemEdit } from './item';
import { changeItem, withLayerPatchesIn } from './itemChange';

const PHOTO = { width: 4000, height: 3000 };
const [TEXT] = parseEdit({ overlays: [{ kind: 'watermark', text: 'Shop' }] }).overlays;
const START = { ...EMPTY_EDIT, overlays: [DEFAULT_TIMESTAMP, TEXT] };

const layer = (index, change) => (edit) => withOverlay(edit, index, { ...edit.overlays[index], ...change });
const style = (index, change) => (edit) =>
  edit.overlays[index].style ? layer(index, { style: { ...edit.overlays[index].style, ...change } })(edit) : edit;
const content = (change) => (edit) =>
  withOverlay(edit, 1, { kind: 'watermark', ...markPlacementOf(edit.overlays[1]), ...change });
const shift = (shiftMs) => (edit) => ({ ...edit, clock: { ...edit.clock, shiftMs } });

function batchOfTwo() {
  let shared = START;
  const owns = [null, null];
  const shown = (file) => itemEdit(shared, owns[file], PHOTO);
  const change = (file, scope, edited) => {
    ({ shared, own: owns[file] } = changeItem({ shared, own: owns[file] }, PHOTO, edited(shown(file)), scope));
  };
  return { shown, change, owns };
}

test("a file's own time and position survive a change of font on all, and stay its own", () => {
  const { shown, change } = batchOfTwo();
  change(0, 'all', style(0, { source: 'custom', customEpochMs: 5000 }));
  change(0, 'one', layer(0, { anchor: 0 }));
  change(0, 'all', style(0, { font: 'mono' }));
  change(1, 'all', layer(0, { offsetX: 0.2 }));
  expect(shown(0).overlays[0]).toMatchObject({ anchor: 0, offsetX: 0, style: { font: 'mono', customEpochMs: 5000 } });
  expect(shown(1).overlays[0]).toMatchObject({ anchor: 8, offsetX: 0.2, style: { font: 'mono', source: 'fileTime' } });
});

test("a shift applies to all, but a file's own never spreads", () => {
  const { shown, change } = batchOfTwo();
  change(0, 'all', shift(1000));
  change(0, 'one', shift(2000));
  change(0, 'all', shift(3000));
  expect([shown(0).clock, shown(1).clock]).toEqual([{ shiftMs: 3000 }, { shiftMs: 1000 }]);
});

test("a mark in a file's own colour follows the shared text", () => {
  const { shown, change } = batchOfTwo();
  change(0, 'one', style(1, { color: '#000000' }));
  change(0, 'all', layer(1, { text: 'Store' }));
  expect(shown(0).overlays[1]).toMatchObject({ text: 'Store', style: { color: '#000000' } });
  expect(shown(1).overlays[1]).toEqual({ ...TEXT, text: 'Store' });
});

test('adjustments follow their overlay when one below it goes', () => {
  const { change, owns } = batchOfTwo();
  change(0, 'one', layer(1, { opacity: 0.1 }));
  expect(itemEdit({ ...START, overlays: [TEXT] }, withLayerPatchesIn(owns[0], [1]), PHOTO).overlays[0].opacity).toBe(
    0.1,
  );
  expect(withLayerPatchesIn(owns[0], [0])).toBeNull();
});

test('adjustments follow their overlay when the overlays change places', () => {
  const { shown, change, owns } = batchOfTwo();
  change(0, 'one', layer(1, { opacity: 0.1 }));
  change(0, 'one', layer(0, { anchor: 2 }));
  const swapped = itemEdit(withOverlaysIn(START, [1, 0]), withLayerPatchesIn(owns[0], [1, 0]), PHOTO);
  expect(swapped.overlays).toEqual([...shown(0).overlays].reverse());
});

test('a small picture gets a stamp that can be read', () => {
  expect(itemEdit(START, null, { width: 200, height: 108 }).overlays[0].style.sizePt).toBe(130);
});

test('any shared size grows on a small picture, unless it was chosen there', () => {
  const small = { width: 200, height: 108 };
  const sized = (edit, sizePt) => ({
    ...edit,
    overlays: edit.overlays.map((each, i) => (i === 0 ? { ...each, style: { ...each.style, sizePt } } : each)),
  });
  const sizeOf = ({ shared, own }) => itemEdit(shared, own, small).overlays[0].style.sizePt;
  const start = { shared: sized(START, 30), own: null };
  expect(sizeOf(start)).toBe(130);
  expect(sizeOf(changeItem(start, small, sized(itemEdit(start.shared, null, small), 60), 'all'))).toBe(60);
});

test('after any changes a file shows what was asked for, every edit is valid, and no typed time has spread', () => {
  const changes = fc.constantFrom(
    ...[0, 4].map((anchor) => layer(0, { anchor })),
    ...['#112233', undefined].map((boxColor) => style(0, { boxColor })),
    ...['#000000', '#ffffff'].map((color) => style(1, { color })),
    ...[0, 1000].map(shift),
    style(0, { source: 'custom', customEpochMs: 5000 }),
    style(0, { source: 'now', customEpochMs: 9000 }),
    style(0, { source: 'fileTime', customEpochMs: undefined }),
    layer(1, { scale: 0.5 }),
    content({ imageUri: 'logo.png' }),
    ...['Shop', 'Sale'].map((text) => content({ text, style: TEXT.style })),
  );
  const steps = fc.array(fc.tuple(fc.nat(1), fc.constantFrom('all', 'one'), changes), { maxLength: 14, size: 'max' });
  const isTyped = (edit) => edit.overlays[0].style.source === 'custom';
  const holds = fc.property(steps, (all) => {
    const { shown, change } = batchOfTwo();
    for (const [file, scope, edited] of all) {
      const [wanted, other] = [edited(shown(file)), shown(1 - file)];
      change(file, scope, edited);
      expect(shown(file)).toEqual(wanted);
      expect(parseEdit(shown(1 - file))).toEqual(scope === 'one' ? other : shown(1 - file));
      expect(isTyped(shown(1 - file))).toBe(isTyped(other));
    }
  });
  fc.assert(holds, { seed: 8, numRuns: 200 });
});
