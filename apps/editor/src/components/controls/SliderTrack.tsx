import { clamp } from '@video-stamp/model';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { onStage, radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { adjustable } from './adjustable';

export type SliderProps = {
  label: string;
  value: number;
  /** The value in words, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** How far an arrow key or a screen reader's swipe moves it. One `step` unless given. */
  keyStep?: number;
  /** Whether it lies on the stage, which is dark in both schemes. */
  staged?: boolean;
  /** Drawn in place of the plain track. */
  rail?: ReactNode;
  /** Called all through a move. */
  onChange(value: number): void;
  /** Called once when a move is over. */
  onSettle?(): void;
};

const THUMB = 20;
const RAIL = 2;

/** A slider with no words of its own. It is moved by a drag, a tap, the arrow keys or a screen reader. */
export function SliderTrack(props: SliderProps): ReactElement {
  const { value, min, max, step = 1, keyStep = step, rail, staged, onChange, onSettle } = props;
  const scheme = usePalette();
  const palette = staged ? onStage : scheme;
  const [travel, setTravel] = useState(0);
  const [held, setHeld] = useState(false);

  const moveTo = (next: number): void => onChange(clamp(Math.round(next / step) * step, min, max));
  const follow = ({ x }: { x: number }): void => moveTo(min + ((x - THUMB / 2) / travel) * (max - min));
  const jumpTo = (next: number): void => {
    moveTo(next);
    onSettle?.();
  };
  const by = (steps: number): void => jumpTo(value + steps * keyStep);

  // A mostly upright stroke is left to whatever scrolls around the slider.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .failOffsetY([-space.md, space.md])
    .onBegin(() => setHeld(true))
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => onSettle?.())
    .onFinalize(() => setHeld(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .onEnd((event) => {
      follow(event);
      onSettle?.();
    });

  const along = (at: number): number => (max > min ? clamp((at - min) / (max - min), 0, 1) * travel : 0);
  // A range on both sides of 0 is lit from there.
  const lit = { left: along(Math.min(0, value)), width: Math.abs(along(value) - along(0)) };
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...adjustable(props, by, {
          PageUp: () => by(10),
          PageDown: () => by(-10),
          Home: () => jumpTo(min),
          End: () => jumpTo(max),
        })}
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
        style={styles.target}
      >
        <View style={styles.rails}>
          {rail ?? (
            <View style={[styles.rail, { backgroundColor: palette.outline }]}>
              <View style={[styles.lit, lit, { backgroundColor: palette.accentText }]} />
            </View>
          )}
        </View>
        <View
          style={[
            styles.thumb,
            {
              borderColor: staged ? scheme.stage : scheme.ground,
              backgroundColor: held ? palette.accentText : palette.text,
              transform: [{ translateX: along(value) }, { scale: held ? 1.25 : 1 }],
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: TARGET, height: TARGET, justifyContent: 'center' },
  rails: { marginHorizontal: THUMB / 2, pointerEvents: 'none' },
  rail: { height: RAIL / 2, justifyContent: 'center' },
  lit: { position: 'absolute', height: RAIL },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderWidth: RAIL,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
