import {
  deviceZone,
  stampClock,
  stampLines,
  type CaptureTime,
  type Counter,
  type Point,
  type Size,
  type TimestampLayer,
} from '@video-stamp/model';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import type { ProjectSource } from '../../data/projects.types';
import { useLanguage } from '../../i18n/language';
import { engine } from '../../platform/engine';
import { useLatestAnswer } from '../useLatestAnswer';
import type { LayerHandling } from './handling';
import { Overlay } from './Overlay';
import { toDevicePixels } from './pixels';
import type { Playhead } from './Playhead';
import { StageProblem } from './StageProblem';
import { useLocation } from './useLocation';

type Props = {
  layer: TimestampLayer;
  source: ProjectSource;
  counter?: Counter;
  capture: CaptureTime | null;
  playhead: Pick<Playhead, 'clockMs' | 'stretch'>;
  frame: Size;
  kept?: Point;
  handling?: LayerHandling;
};

/** A timestamp at the playhead. The next second is drawn ahead, so that the clock turns without waiting. */
export const Stamp = observer(function Stamp({
  layer,
  source,
  counter,
  capture,
  playhead,
  frame,
  kept,
  handling,
}: Props): ReactElement | null {
  const language = useLanguage();
  const { style } = layer;
  const { start, end } = playhead.stretch;
  // Computed, so that this renders when the text changes rather than at every frame of the clip.
  const text = useMemo(() => {
    const clock = stampClock(style, capture, deviceZone, start, language);
    const second = computed(() => clock.nextTickAfter(playhead.clockMs));
    return {
      now: computed(() => clock.textAt(playhead.clockMs)),
      next: computed(() => clock.textAt(second.get() <= end ? second.get() : start)),
    };
  }, [style, capture, playhead, start, end, language]);

  const location = useLocation(source, style.showCoordinates ?? false);
  const lines = stampLines(style, { name: source.name, capture, location, counter }, language);
  // A lone time looks the same at every anchor, so moving it draws nothing anew.
  const look = { style, frame: toDevicePixels(frame), ...(lines.length > 0 && { lines, anchor: layer.anchor }) };
  const { answer, problem, retry } = useLatestAnswer(
    engine.sprite,
    { text: text.now.get(), ...look },
    { text: text.next.get(), ...look },
  );
  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  return (
    answer && (
      <Overlay
        label={[answer.request.text, ...(answer.request.lines ?? [])].join(', ')}
        sprite={answer.result}
        scale={frame.width / answer.request.frame.width}
        layer={layer}
        frame={frame}
        kept={kept}
        handling={handling}
      />
    )
  );
});
