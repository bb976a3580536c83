import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appMarkOn } from '../mark/appMark';
import { markCentre } from '../mark/watermark';
import { nudge } from './nudge';
import { ANCHORS, asShown, keptCorner, marginOf, place } from './placement';
import { placementOfPose, snapPose } from './pose';
import { lengthScale } from './shapes';

const between = (min, max) => fc.integer({ min: 1000 * min, max: 1000 * max }).map((value) => value / 1000);
const offset = fc.oneof(fc.constant(0), between(-1, 1));

const scenes = fc
  .record({
    frame: fc.record({ width: between(100, 4000), height: between(100, 4000) }),
    share: fc.record({ width: between(0.02, 1), height: between(0.02, 0.4) }),
    placement: fc.record({ anchor: fc.constantFrom(...ANCHORS), offsetX: offset, offsetY: offset }),
  })
  .map(({ frame, share, placement }) => ({
    frame,
    placement,
    box: { width: share.width * frame.width, height: share.height * frame.height },
    kept: keptCorner({ appMark: true }, frame),
  }));
const forAll = (holds) => fc.assert(fc.property(scenes, holds), { seed: 7, numRuns: 1000 });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test('a box never lies under the mark, and moves only if it would', () =>
  forAll(({ frame, box, placement, kept }) => {
    const reaches = ({ x, y }) => x + box.width > kept.x && y + box.height > kept.y + 1e-6;
    const [asked, shown] = [place(placement, box, frame), place(placement, box, frame, kept)];
    expect(reaches(shown)).toBe(false);
    expect(shown).toEqual(near(reaches(asked) ? { x: asked.x, y: kept.y - box.height } : asked));
    expect(kept.x).toBeLessThan(frame.width * (1 - appMarkOn(frame).scale) - marginOf(frame));
  }));

test('a dragged box stays where it was when the finger lifted', () =>
  forAll(({ frame, box, placement, kept }) => {
    const { x, y } = place(placement, box, frame);
    const wanted = { centre: { x: x + box.width / 2, y: y + box.height / 2 }, size: box, rotationDeg: 0 };
    const end = snapPose(wanted, wanted, { frame, kept, anchorMargin: marginOf(frame) });
    expect(place(placementOfPose(end, frame), box, frame, kept)).toEqual(
      near({ x: end.centre.x - box.width / 2, y: end.centre.y - box.height / 2 }),
    );
  }));

test('the first step up from any bottom anchor is seen', () =>
  forAll(({ frame, box, placement: { anchor }, kept }) => {
    const start = { anchor: 6 + (anchor % 3), offsetX: 0, offsetY: 0 };
    const moved = nudge(asShown(start, box, frame, kept), { x: 0, y: -1 }, frame);
    const { x, y } = place(start, box, frame, kept);
    expect(place(moved, box, frame, kept)).toEqual(near({ x, y: y - 8 * lengthScale(frame) }));
  }));

test('a grid stays where it is', () =>
  forAll(({ frame, box, placement, kept }) => {
    const grid = { ...placement, rotationDeg: 0, repeat: 'grid' };
    expect(markCentre(grid, box, frame, kept)).toEqual(markCentre(grid, box, frame));
  }));
