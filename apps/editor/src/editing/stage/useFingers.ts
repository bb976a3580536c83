import { followFingers, snapPose, type Point, type Pose, type PoseRules, type SnappedPose } from '@video-stamp/model';
import { useState } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space } from '../../theme/tokens';
import { swipeOf } from './swipe';

/** Where a finger came down: on the box, beside it, or on its corner handle. */
type Part = 'box' | 'beside' | 'corner';
type Finger = { part: Part; id: number; from: Point; to: Point };

/** `base` is where the box stood when a finger last came or went. */
type Hold = { fingers: Finger[]; base: Pose; moved: boolean };

type Options = {
  pose: Pose;
  rules: PoseRules;
  /** From the box's centre to its corner handle. */
  arm: Point;
  onPress?(): void;
  onTap?(): void;
  onTapBeside?(): void;
  onSwipe?(by: number): void;
  onChange(pose: Pose): void;
};

type Fingers = { lifted: boolean; live: SharedValue<SnappedPose>; gestures: Record<Part, PanGesture> };

function wantedBy({ fingers, base }: Hold, arm: Point): Pose {
  'worklet';
  const [first] = fingers;
  if (first?.part === 'corner') {
    const reach = { x: arm.x + first.to.x - first.from.x, y: arm.y + first.to.y - first.from.y };
    const pivot = { x: 0, y: 0 };
    return { ...followFingers(base, [pivot, arm], [pivot, reach]), centre: base.centre };
  }
  if (fingers.length === 1 && first?.part === 'beside') return base;
  return followFingers(
    base,
    fingers.map(({ from }) => from),
    fingers.map(({ to }) => to),
  );
}

/**
 * Follows fingers on the UI thread. It reads the touches themselves, because a pinch on a small box has one finger on
 * it and one beside it, and the library's pinch sees only the fingers on one view.
 */
export function useFingers({ pose, rules, arm, onPress, onTap, onTapBeside, onSwipe, onChange }: Options): Fingers {
  const [lifted, setLifted] = useState(false);
  const hold = useSharedValue<Hold>({ fingers: [], base: pose, moved: false });
  const live = useSharedValue<SnappedPose>({ ...pose, column: null, row: null });
  const slop = space.xs;

  const finish = (end: Pose | null): void => {
    if (end) onChange({ centre: end.centre, size: end.size, rotationDeg: end.rotationDeg });
    setLifted(false);
  };
  const press = (): void => onPress?.();
  const tap = (): void => onTap?.();
  const liftBeside = (swipe: number): void => (onSwipe && swipe !== 0 ? onSwipe(swipe) : onTapBeside?.());

  const regrip = (fingers: Finger[]): void => {
    'worklet';
    const before = hold.get();
    const fresh = before.fingers.length === 0;
    hold.set({
      fingers: fingers.map((finger) => ({ ...finger, from: finger.to })),
      base: fresh ? pose : wantedBy(before, arm),
      moved: !fresh && before.moved,
    });
  };
  const release = (gone: (finger: Finger) => boolean, keep: boolean): void => {
    'worklet';
    const { fingers, moved } = hold.get();
    const left = fingers.filter((finger) => !gone(finger));
    if (left.length === fingers.length) return;
    regrip(left);
    if (left.length > 0) return;
    if (moved) scheduleOnRN(finish, keep ? live.get() : null);
    else if (keep && fingers[0]?.part === 'box') scheduleOnRN(tap);
    else if (keep && fingers[0]?.part === 'beside') {
      const { from, to } = fingers[0];
      scheduleOnRN(liftBeside, swipeOf(to.x - from.x, to.y - from.y));
    }
  };

  const gestureOn = (part: Part): PanGesture => {
    const touchOf = ({ changedTouches }: GestureTouchEvent, finger: Finger): Point | undefined => {
      'worklet';
      const touch = finger.part === part ? changedTouches.find(({ id }) => id === finger.id) : undefined;
      return touch && { x: touch.absoluteX, y: touch.absoluteY };
    };
    return Gesture.Pan()
      .minDistance(slop)
      .onTouchesDown(({ changedTouches }) => {
        const added = changedTouches.map(({ id, absoluteX: x, absoluteY: y }) => ({
          part,
          id,
          from: { x, y },
          to: { x, y },
        }));
        regrip([...hold.get().fingers, ...added]);
        if (part === 'box') scheduleOnRN(press);
      })
      .onTouchesMove((event) => {
        const before = hold.get();
        const fingers = before.fingers.map((finger) => ({ ...finger, to: touchOf(event, finger) ?? finger.to }));
        const holds = fingers.length > 1 || part !== 'beside';
        const strayed = fingers.some(({ from, to }) => Math.hypot(to.x - from.x, to.y - from.y) > slop);
        const now = { ...before, fingers, moved: before.moved || (holds && strayed) };
        hold.set(now);
        if (!now.moved) return;
        live.set(snapPose(pose, wantedBy(now, arm), rules));
        if (!before.moved) scheduleOnRN(setLifted, true);
      })
      .onTouchesUp((event) => release((finger) => touchOf(event, finger) !== undefined, true))
      .onFinalize((_, finished) => release((finger) => finger.part === part, finished));
  };
  const [box, beside] = [gestureOn('box'), gestureOn('beside')];
  // Otherwise the first of them to move would cancel the other.
  box.simultaneousWithExternalGesture(beside);
  beside.simultaneousWithExternalGesture(box);
  return { lifted, live, gestures: { box, beside, corner: gestureOn('corner') } };
}
