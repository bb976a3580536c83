import { placementAt, type Placement, type Point, type Size } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { onStage, radius, space, TARGET } from '../../theme/tokens';
import { axesOf, snapAlong } from './snap';

type Props = {
  corner: Point;
  box: Size;
  frame: Size;
  /** The overlay in its place on the frame. */
  resting: ReactElement;
  /** The overlay as it follows the finger, drawn from its own corner. */
  carried: ReactElement;
  onDrop(placement: Placement): void;
};

/** Covers the rounding of a snapped corner. */
const SLACK = 0.01;

/**
 * Lets a finger move an overlay, on the UI thread. React places one copy and Reanimated the other, and a single render
 * swaps them, so the overlay does not jump while the two threads catch up with each other.
 */
export function Draggable({ corner, box, frame, resting, carried, onDrop }: Props): ReactElement {
  const [lifted, setLifted] = useState(false);
  const axes = axesOf(box, frame);
  const grip = useSharedValue<Point>({ x: 0, y: 0 });
  const x = useSharedValue(snapAlong(corner.x, axes.x));
  const y = useSharedValue(snapAlong(corner.y, axes.y));

  const drop = (at: Point | null): void => {
    if (at) onDrop(placementAt(at, box, frame, SLACK));
    setLifted(false);
  };
  const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void => {
    'worklet';
    x.set(snapAlong(absoluteX - grip.get().x, axes.x));
    y.set(snapAlong(absoluteY - grip.get().y, axes.y));
  };
  const drag = Gesture.Pan()
    .minDistance(space.xs)
    // A pan's own translation leaves out the way it went before it was recognised.
    .onBegin(({ absoluteX, absoluteY }) => grip.set({ x: absoluteX - corner.x, y: absoluteY - corner.y }))
    .onStart((event) => {
      follow(event);
      scheduleOnRN(setLifted, true);
    })
    .onUpdate(follow)
    .onEnd((_, finished) => scheduleOnRN(drop, finished ? { x: x.get().at, y: y.get().at } : null));

  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: x.get().at }, { translateY: y.get().at }] }));
  const column = useAnimatedStyle(() => {
    const { guide } = x.get();
    return { opacity: guide === null ? 0 : 1, transform: [{ translateX: guide ?? 0 }] };
  });
  const row = useAnimatedStyle(() => {
    const { guide } = y.get();
    return { opacity: guide === null ? 0 : 1, transform: [{ translateY: guide ?? 0 }] };
  });

  const width = Math.max(box.width + 2 * space.sm, TARGET);
  const height = Math.max(box.height + 2 * space.sm, TARGET);
  const handle = { width, height, left: corner.x - (width - box.width) / 2, top: corner.y - (height - box.height) / 2 };
  return (
    <>
      <View style={[styles.sheet, lifted && styles.hidden]}>{resting}</View>
      <View aria-hidden style={[styles.sheet, !lifted && styles.hidden]}>
        <Animated.View style={[styles.guide, styles.column, column]} />
        <Animated.View style={[styles.guide, styles.row, row]} />
        <Animated.View style={[styles.loose, box, moved]}>
          {carried}
          <View style={styles.outline} />
        </Animated.View>
      </View>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={[styles.loose, styles.handle, handle]} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  loose: { position: 'absolute' },
  handle: { cursor: 'pointer' },
  guide: { position: 'absolute', backgroundColor: onStage.accent },
  column: { width: 1, height: '100%' },
  row: { width: '100%', height: 1 },
  outline: { flex: 1, borderWidth: 1, borderColor: onStage.text, borderRadius: radius.picture },
});
