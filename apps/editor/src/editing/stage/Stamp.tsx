import {
  deviceZone,
  stampClock,
  type CaptureTime,
  type Point,
  type Size,
  type TimestampLayer,
} from '@video-stamp/model';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useLanguage } from '../../i18n/language';
import { engine } from '../../platform/engine';
import { useLatestAnswer } from '../useLatestAnswer';
import type { LayerHandling } from './handling';
import { Overlay } from './Overlay';
import { toDevicePixels } from './pixels';
import type { Playhead } from './Playhead';
import { StageProblem } from './StageProblem';

type Props = {
  layer: TimestampLayer;
  capture: CaptureTime | null;
  playhead: Pick<Playhead, 'clockMs' | 'stretch'>;
  frame: Size;
  kept?: Point;
  handling?: LayerHandling;
};

/** A timestamp at the playhead. The next second is drawn ahead, so that the clock turns without waiting. */
export const Stamp = observer(function Stamp({
  layer,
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

  const pixels = toDevicePixels(frame);
  const { answer, problem, retry } = useLatestAnswer(
    engine.sprite,
    { text: text.now.get(), style, frame: pixels },
    { text: text.next.get(), style, frame: pixels },
  );
  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  return (
    answer && (
      <Overlay
        label={answer.request.text}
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
