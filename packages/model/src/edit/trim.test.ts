import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stretchOf } from '../export/stretch';
import { EMPTY_EDIT } from './defaults';
import { parseEdit } from './schema';
import { moveTrim, snapTrim } from './trim';

const clip = { durationMs: 3000 };

test('the ends stay half a second apart', () => {
  expect(moveTrim(clip, EMPTY_EDIT, 'start', 2900).trimStartMs).toBe(2500);
  expect(moveTrim(clip, { ...EMPTY_EDIT, trimStartMs: 1000 }, 'end', 0).trimEndMs).toBe(1500);
});

test("an end at the clip's own is no trim", () => {
  expect(moveTrim(clip, { ...EMPTY_EDIT, trimEndMs: 900 }, 'end', 3000)).toStrictEqual(EMPTY_EDIT);
});

test('a snap passes over a nearer boundary that would leave too little', () => {
  const edit = { ...EMPTY_EDIT, trimStartMs: 2500 };
  expect(snapTrim(clip, edit, 'start', [2470, 2510]).trimStartMs).toBe(2470);
  expect(snapTrim(clip, edit, 'start', [2510])).toBe(edit);
});

test('no run of moves gives an edit that an export refuses', () => {
  const time = (min, max) => fc.double({ min, max, noNaN: true });
  const move = fc.tuple(fc.boolean(), fc.constantFrom('start', 'end'), time(-100, 2100));
  fc.assert(
    fc.property(time(1, 2000), fc.array(move), (durationMs, moves) => {
      let edit = EMPTY_EDIT;
      for (const [snaps, edge, to] of moves) {
        edit = snaps ? snapTrim({ durationMs }, edit, edge, [to]) : moveTrim({ durationMs }, edit, edge, to);
        const { start, end } = stretchOf({ durationMs }, parseEdit(edit));
        expect(end - start).toBeGreaterThanOrEqual(Math.min(durationMs, 499));
      }
    }),
    { seed: 5 },
  );
});
