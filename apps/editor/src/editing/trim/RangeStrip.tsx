import { clamp } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { onStage, radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Filmstrip, type Film } from './Filmstrip';
import { Grip } from './Grip';
import { EDGES, STRIP, type Edge, type Range } from './range';

export type RangeStripProps = {
  film: Film;
  /** Whether the preview needs the engine just now. */
  previewBusy: boolean;
  /** The whole runs from 0 to this. */
  length: number;
  range: Range;
  /** Each end's name, and its value in words. */
  words: Record<Edge, { label: string; valueText: string }>;
  /** Shows no handles. */
  fixed?: boolean;
  /** Where the playhead is. It is read by an observer of its own, so that playing draws nothing else again. */
  at(): number;
  /** Called all through a drag, with any value from 0 to `length`. The owner rounds it and keeps the ends apart. */
  onMove(edge: Edge, to: number): void;
  /** Called once when a drag is over. */
  onSettle(edge: Edge): void;
  onStep(edge: Edge, by: 1 | -1): void;
  onSeek(to: number): void;
};

const LINE = 2;

const Needle = observer(function Needle({ x }: { x(): number }): ReactElement {
  return <View style={[styles.needle, { transform: [{ translateX: x() }] }]} />;
});

/** A range over a filmstrip. A drag from near a handle moves that end, and any other touch moves the playhead. */
export function RangeStrip(props: RangeStripProps): ReactElement {
  const { film, previewBusy, length, range, words, fixed, at, onMove, onSettle, onStep, onSeek } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<{ edge: Edge | null; slip: number } | null>(null);

  const along = (value: number): number => STRIP.grip + (value / length) * width;
  const valueAt = (x: number): number => clamp(((x - STRIP.grip) / width) * length, 0, length);
  const lefts = { start: along(range.start) - STRIP.grip, end: along(range.end) };

  const grab = ({ x }: { x: number }): void => {
    const away = (edge: Edge): number => Math.abs(x - lefts[edge] - STRIP.grip / 2);
    const edge = away('start') <= away('end') ? 'start' : 'end';
    setHeld(fixed || away(edge) > TARGET / 2 ? { edge: null, slip: 0 } : { edge, slip: x - along(range[edge]) });
  };
  const follow = ({ x }: { x: number }): void => {
    if (held?.edge) onMove(held.edge, valueAt(x - held.slip));
    else if (held) onSeek(valueAt(x));
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-LINE, LINE])
    .failOffsetY([-space.md, space.md])
    .onBegin(grab)
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => held?.edge && onSettle(held.edge))
    .onFinalize(() => setHeld(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .onEnd(({ x }) => onSeek(valueAt(x)));

  const [from, to] = [along(range.start), along(range.end)];
  const veil = [styles.veil, { backgroundColor: palette.ground }];
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View style={styles.strip}>
        <View
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          style={[styles.film, { backgroundColor: palette.raised }]}
        >
          {width > 0 && <Filmstrip {...film} width={width} waits={previewBusy || held !== null} />}
        </View>
        <View style={[veil, { left: 0, width: from }]} />
        <View style={[veil, { left: to, right: 0 }]} />
        {!fixed && <View style={[styles.kept, { left: from, width: to - from, borderColor: palette.text }]} />}
        {!fixed &&
          EDGES.map((edge) => (
            <Grip
              key={edge}
              edge={edge}
              {...words[edge]}
              value={range[edge]}
              max={length}
              left={lefts[edge]}
              held={held?.edge === edge}
              onStep={(by) => onStep(edge, by)}
            />
          ))}
        {!held?.edge && <Needle x={() => along(at())} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP.height, marginVertical: space.xs },
  film: { flex: 1, marginHorizontal: STRIP.grip, overflow: 'hidden', pointerEvents: 'none' },
  veil: { position: 'absolute', height: '100%', opacity: 0.7 },
  kept: { position: 'absolute', height: '100%', borderTopWidth: LINE, borderBottomWidth: LINE },
  needle: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    left: -space.xs / 2,
    width: space.xs,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: onStage.onAccent,
    backgroundColor: onStage.accent,
    pointerEvents: 'none',
  },
});
