import { addRotations, turnRegion, WHOLE, type Framing, type Region } from './framing';
import type { Rotation } from './orientation';
import { clamp, fitInside, type Point, type Rect, type Size } from './shapes';

/** Width over height. */
export const CROP_RATIOS = { free: null, '1:1': 1, '9:16': 9 / 16, '16:9': 16 / 9, '4:3': 4 / 3 } as const;
export type CropRatio = keyof typeof CROP_RATIOS;

/** A crop box lies within `bounds`, with no side under `least`. All are in one unit, and are not rounded. */
export type CropRules = Readonly<{ bounds: Size; least: number; ratio: number | null }>;

/** The sides of a box that are held: -1 for the left or the top, 1 for the right or the bottom. None is the whole box. */
export type Grip = Readonly<{ x: -1 | 0 | 1; y: -1 | 0 | 1 }>;

/** Sums of fractions are a little off. */
const SLACK = 1e-6;

export const boxOf = ({ x, y, w, h }: Region, { width, height }: Size): Rect => ({
  x: x * width,
  y: y * height,
  width: w * width,
  height: h * height,
});

/** A box as an edit's crop. The whole picture is no crop. */
export function cropOf(box: Rect, { width, height }: Size): Region | undefined {
  const [w, h] = [Math.min(1, box.width / width), Math.min(1, box.height / height)];
  if (Math.min(w, h) > 1 - SLACK) return undefined;
  return { x: clamp(box.x / width, 0, 1 - w), y: clamp(box.y / height, 0, 1 - h), w, h };
}

export const hasRatio = ({ width, height }: Size, ratio: number): boolean => Math.abs(width / height - ratio) < SLACK;

/** What a finger holds: a side within `reach` of it, or else the box. The middle of a small box stays the box. */
export function gripAt(box: Rect, finger: Point, reach: number): Grip | null {
  'worklet';
  const along = (at: number, length: number): Grip['x'] | null => {
    if (at < -reach || at > length + reach) return null;
    const inward = Math.min(reach, length / 3);
    return at < inward ? -1 : at > length - inward ? 1 : 0;
  };
  const x = along(finger.x - box.x, box.width);
  const y = along(finger.y - box.y, box.height);
  return x === null || y === null ? null : { x, y };
}

/** Gives a box a size within `most`. The sides opposite the grip stay, and else its middle does as far as it can. */
function sized(box: Rect, grip: Grip, wanted: Size, most: Size, { bounds, least, ratio }: CropRules): Rect {
  'worklet';
  const width = ratio
    ? clamp(wanted.width, Math.max(least, least * ratio), Math.min(most.width, most.height * ratio))
    : clamp(wanted.width, least, most.width);
  const height = ratio ? width / ratio : clamp(wanted.height, least, most.height);
  return {
    x: clamp(box.x + ((box.width - width) * (1 - grip.x)) / 2, 0, bounds.width - width),
    y: clamp(box.y + ((box.height - height) * (1 - grip.y)) / 2, 0, bounds.height - height),
    width,
    height,
  };
}

/** The box after a finger that holds `grip` has moved `by`. */
export function dragCrop(box: Rect, grip: Grip, by: Point, rules: CropRules): Rect {
  'worklet';
  const { bounds, ratio } = rules;
  if (grip.x === 0 && grip.y === 0) {
    const x = clamp(box.x + by.x, 0, bounds.width - box.width);
    return { ...box, x, y: clamp(box.y + by.y, 0, bounds.height - box.height) };
  }
  const most = {
    width: grip.x < 0 ? box.x + box.width : bounds.width - grip.x * box.x,
    height: grip.y < 0 ? box.y + box.height : bounds.height - grip.y * box.y,
  };
  const height = box.height + grip.y * by.y;
  let width = box.width + grip.x * by.x;
  // A corner goes to the point of the box's diagonal that is nearest the finger.
  if (ratio && grip.y !== 0) width = ratio * (grip.x === 0 ? height : (width * ratio + height) / (ratio * ratio + 1));
  return sized(box, grip, { width, height }, most, rules);
}

/** Changes one side's length about the box's middle. */
export function resizeCrop(box: Rect, side: keyof Size, length: number, rules: CropRules): Rect {
  const wanted =
    rules.ratio && side === 'height' ? { ...box, width: length * rules.ratio } : { ...box, [side]: length };
  return sized(box, { x: 0, y: 0 }, wanted, rules.bounds, rules);
}

/** The largest box of a ratio, as near the old one's middle as it can be. `least` comes before the ratio. */
export function cropToRatio(box: Rect, ratio: number, rules: CropRules): Rect {
  const largest = fitInside({ width: ratio, height: 1 }, rules.bounds);
  return sized(box, { x: 0, y: 0 }, largest, rules.bounds, { ...rules, ratio: null });
}

/** Turns the picture, with the crop staying on its subject. */
export const turnFraming = ({ rotation, crop }: Framing, by: Rotation): Framing => ({
  rotation: addRotations(rotation, by),
  crop: crop && turnRegion(crop, by),
});

/** Where a picture that was framed as `from` lies on a `frame` that is framed as `to`, and how far it is turned there. */
export function reframe(from: Framing, to: Framing, frame: Size): { box: Rect; rotation: Rotation } {
  const rotation = ((360 + to.rotation - from.rotation) % 360) as Rotation;
  const [had, shown] = [turnRegion(from.crop ?? WHOLE, rotation), to.crop ?? WHOLE];
  const whole = { width: frame.width / shown.w, height: frame.height / shown.h };
  return { box: boxOf({ ...had, x: had.x - shown.x, y: had.y - shown.y }, whole), rotation };
}
