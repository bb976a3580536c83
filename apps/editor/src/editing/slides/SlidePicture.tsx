import {
  fixClock,
  keptCorner,
  pictureEditOf,
  stampStart,
  type Counter,
  type EditSpec,
  type Size,
  type SourceMs,
  type TimestampLayer,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slide } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { AppMark } from '../stage/AppMark';
import { EnginePicture } from '../stage/EnginePicture';
import { handlingOf, type Handling, type LayerHandling } from '../stage/handling';
import { Mark } from '../stage/Mark';
import { toDevicePixels } from '../stage/pixels';
import { Stamp } from '../stage/Stamp';
import { useLatestAnswer } from '../useLatestAnswer';
import type { SlidePlayhead } from './SlidePlayhead';

const START = 0 as SourceMs;
/** A slide's clock does not run. */
const STILL = { clockMs: START, stretch: { start: START, end: START, speed: 1 } };

type StampProps = {
  slide: Slide;
  counter: Counter;
  edit: EditSpec;
  layer: TimestampLayer;
  frame: Size;
  handling?: LayerHandling;
};

function SlideStamp({ slide: { source }, edit, ...stamp }: StampProps): ReactElement | null {
  const { clock } = edit;
  const kept = keptCorner(edit, stamp.frame);
  const capture = useMemo(() => fixClock(source.info.capture, clock), [source, clock]);
  return (
    stampStart(stamp.layer.style, capture) && (
      <Stamp {...stamp} source={source} kept={kept} capture={capture} playhead={STILL} />
    )
  );
}

type Props = { playhead: SlidePlayhead; edit: EditSpec; frame: Size; handling?: Handling };

/** The slide at the playhead with its overlays. The next is drawn ahead, so that a photo and its time change together. */
export const SlidePicture = observer(function SlidePicture({ playhead, edit, frame, handling }: Props): ReactElement {
  const { slides, settings } = playhead.show;
  const after = (slide: Slide): Slide => slides[slides.indexOf(slide) + 1] ?? slide;
  const shared = {
    atMs: START,
    within: toDevicePixels(frame),
    edit: pictureEditOf(edit),
    slide: { aspect: settings.aspect, letterboxColor: settings.letterboxColor },
  };
  const latest = useLatestAnswer(
    engine.frame,
    { ...shared, uri: playhead.slide.source.uri },
    { ...shared, uri: after(playhead.slide).source.uri },
  );
  // The picture may trail the playhead, and a stamp must be that of the photo under it.
  const shown = slides.find(({ source }) => source.uri === latest.answer?.request.uri);
  const stamped = shown ? [...new Set([shown, after(shown)])] : [];
  return (
    <>
      <EnginePicture latest={latest} framing={edit} frame={frame} />
      {edit.overlays.map((layer, index) => {
        const handled = handling && handlingOf(handling, edit, index);
        if (layer.kind !== 'timestamp')
          return <Mark key={index} layer={layer} frame={frame} kept={keptCorner(edit, frame)} handling={handled} />;
        return stamped.map((slide) => (
          <View
            key={`${index} ${slide.id}`}
            pointerEvents="box-none"
            style={slide === shown ? StyleSheet.absoluteFill : styles.waiting}
          >
            <SlideStamp
              slide={slide}
              counter={{ number: slides.indexOf(slide) + 1, total: slides.length }}
              edit={edit}
              layer={layer}
              frame={frame}
              handling={handled}
            />
          </View>
        ));
      })}
      {edit.appMark && <AppMark frame={frame} />}
    </>
  );
});

const styles = StyleSheet.create({ waiting: { display: 'none' } });
