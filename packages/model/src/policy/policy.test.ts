import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { parseEdit } from '../edit/schema';
import { QUALITIES, RESOLUTIONS } from '../export/job';
import { planExport } from '../export/plan';
import { ROTATIONS } from '../geometry/framing';
import { shortSide } from '../geometry/shapes';
import { planSlideshow } from '../slideshow/plan';
import { allowedEdit, allowedJob, mayAddTemplate } from './policy';

const [FREE, PRO] = [{ isPro: false }, { isPro: true }];
const check = (property) => fc.assert(property, { seed: 7, numRuns: 300 });

const side = fc.integer({ min: 64, max: 6000 });
const sources = fc.record({
  kind: fc.constantFrom('video', 'image', 'gif'),
  width: side,
  height: side,
  durationMs: fc.constant(2000),
  frameRate: fc.constant(30),
  delaysMs: fc.constant([100, 100]),
});
const jobs = fc.record({
  edit: fc.constantFrom(...ROTATIONS).map((rotation) => ({ ...EMPTY_EDIT, rotation })),
  export: fc.record({
    resolution: fc.constantFrom(...RESOLUTIONS),
    quality: fc.constantFrom(...QUALITIES),
    keepLocation: fc.boolean(),
  }),
});

test('a free export is at most 720p, is never enlarged, and is drawn rather than copied', () =>
  check(
    fc.property(sources, jobs, (source, asked) => {
      const job = allowedJob(FREE, asked);
      const plan = planExport(source, job.export, job.edit);
      const most = Math.min(720, shortSide(source));
      expect([most, most - 1]).toContain(shortSide(plan.size));
      expect(plan).not.toMatchObject({ keepsPixels: true });
    }),
  ));

test('a free slideshow is 720p', () =>
  check(
    fc.property(fc.constantFrom('square', 'portrait', 'r16_9', 'r4_3'), jobs, (aspect, job) => {
      const { size } = planSlideshow({ aspect, durationsMs: [1000, 1000] }, allowedJob(FREE, job).export);
      expect(shortSide(size)).toBe(720);
    }),
  ));

test('Free changes only the size and the mark, however often it is applied, and Pro changes nothing', () =>
  check(
    fc.property(jobs, (job) => {
      const before = structuredClone(job);
      expect(allowedJob(FREE, allowedJob(FREE, job))).toEqual({
        edit: { ...before.edit, appMark: true },
        export: { ...before.export, resolution: '720p' },
      });
      expect(allowedJob(PRO, job)).toEqual(before);
    }),
  ));

test('an edit with the mark is not one that can be stored', () => {
  expect(() => parseEdit(allowedEdit(FREE, EMPTY_EDIT))).toThrow('appMark');
});

test('Free has room for three templates, and Pro for any number', () => {
  const counts = [0, 2, 3, 4, 1000];
  expect(counts.filter((count) => mayAddTemplate(FREE, count))).toEqual([0, 2]);
  expect(counts.filter((count) => mayAddTemplate(PRO, count))).toEqual(counts);
});
