import { clamp, marginOf, turnedBounds, type Point, type Pose, type PoseRules, type Size } from '@video-stamp/model';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { onStage, radius, space, TARGET } from '../../theme/tokens';
import { Carried } from './Carried';
import { Posed, poseStyle, type PosedProps } from './Posed';
import { useFingers } from './useFingers';

type Props = PosedProps & {
  /** The size of its parent, in points, as are all lengths here. */
  frame: Size;
  /** Keeps it in the frame and snaps it to the nine anchors. Otherwise it snaps only to the middle. */
  anchored?: boolean;
  kept?: PoseRules['kept'];
  /** Lets it be turned, and resized between these widths. */
  widths?: PoseRules['widths'];
  /** Shows its outline and corner handle, and takes a pinch from anywhere on the frame. */
  selected?: boolean;
  /** Called when a finger comes down on it. */
  onPress?(): void;
  /** Called when that finger lifts without having moved. */
  onTap?(): void;
  onTapBeside?(): void;
  onSwipe?(by: number): void;
  /** Called once, when the last finger lifts. */
  onChange(pose: Pose): void;
  onMeasure?(share: Size): void;
};

const KNOB = 24;

/** Just off the box's lower right corner, so that a small box can still be dragged, and never out of reach. */
function knobOf({ centre, size, rotationDeg }: Pose, frame: Size): Point {
  const [x, y] = [size.width / 2 + space.sm, size.height / 2 + space.sm];
  const [cos, sin] = [Math.cos((rotationDeg * Math.PI) / 180), Math.sin((rotationDeg * Math.PI) / 180)];
  return {
    x: clamp(centre.x + x * cos - y * sin, space.xs, frame.width - space.xs),
    y: clamp(centre.y + x * sin + y * cos, space.xs, frame.height - space.xs),
  };
}

/**
 * A box that fingers drag, pinch and twist. React places one copy and Reanimated the other, and a single render swaps
 * them, so the box does not jump while the two threads catch up with each other.
 */
export function Transformable({
  frame,
  anchored,
  kept,
  widths,
  selected,
  onPress,
  onTap,
  onTapBeside,
  onSwipe,
  onChange,
  onMeasure,
  ...posed
}: Props): ReactElement {
  const { pose, pattern, children } = posed;
  useEffect(() => {
    const { width, height } = turnedBounds(pose.size, pose.rotationDeg);
    onMeasure?.({ width: width / frame.width, height: height / frame.height });
  }, [onMeasure, pose, frame]);
  const knob = knobOf(pose, frame);
  const arm = { x: knob.x - pose.centre.x, y: knob.y - pose.centre.y };
  const rules = { frame, kept, widths, anchorMargin: anchored ? marginOf(frame) : undefined };
  const { lifted, live, gestures } = useFingers({ pose, rules, arm, onPress, onTap, onTapBeside, onSwipe, onChange });

  const reach = (side: number): number => Math.max(side + 2 * space.sm, TARGET);
  const grip = poseStyle({ ...pose, size: { width: reach(pose.size.width), height: reach(pose.size.height) } });
  const outline = (
    <View style={styles.shade}>
      <View style={styles.outline} />
    </View>
  );
  // The knob's target lies away from the box, whose own middle must stay free.
  const length = Math.hypot(arm.x, arm.y) || 1;
  const away = Math.max(0, TARGET - length) / length;
  const target = { left: knob.x + arm.x * away - TARGET / 2, top: knob.y + arm.y * away - TARGET / 2 };
  return (
    <>
      <View style={[styles.sheet, lifted && (pattern ? styles.faint : styles.hidden)]}>
        <Posed {...posed} />
        {selected && !lifted && <View style={poseStyle(pose)}>{outline}</View>}
      </View>
      <View aria-hidden style={[styles.sheet, !lifted && styles.hidden]}>
        <Carried live={live} size={pose.size} outline={outline}>
          {children}
        </Carried>
      </View>
      {selected && widths && (
        <GestureDetector gesture={gestures.beside}>
          <View collapsable={false} style={styles.beside} />
        </GestureDetector>
      )}
      <GestureDetector gesture={gestures.box}>
        <View collapsable={false} style={[grip, styles.grip, selected && styles.above]} />
      </GestureDetector>
      {selected && widths && (
        <GestureDetector gesture={gestures.corner}>
          <View testID="corner-handle" collapsable={false} style={[styles.target, styles.above, target]}>
            <View style={[styles.knob, lifted && styles.hidden]}>
              <Icon icon={MoveDiagonal} size="xs" color={onStage.ground} />
            </View>
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  faint: { opacity: 0.3 },
  beside: { position: 'absolute', inset: 0, zIndex: 1 },
  grip: { zIndex: 2, cursor: 'pointer' },
  above: { zIndex: 3 },
  // A dark line round a light one shows on any picture.
  shade: { position: 'absolute', inset: -2, borderWidth: 1, borderColor: onStage.scrim, borderRadius: radius.picture },
  outline: { flex: 1, borderWidth: 1, borderColor: onStage.text, borderRadius: radius.picture - 1 },
  target: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: KNOB,
    height: KNOB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: onStage.scrim,
    backgroundColor: onStage.text,
  },
});
