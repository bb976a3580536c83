import { useIsFocused } from '@react-navigation/native';
import {
  blurringMarksOf,
  exactFraming,
  fitInside,
  fixClock,
  frameOf,
  pictureEditOf,
  planSound,
  stampStart,
  type EditSpec,
  type Size,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProjectSource } from '../../data/projects.types';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Clip } from './Clip';
import { GifFrame } from './GifFrame';
import type { GifPlayhead } from './GifPlayhead';
import { GifTransport } from './GifTransport';
import { handlingOf, type Handling } from './handling';
import { Mark } from './Mark';
import { onPixel } from './pixels';
import type { Playhead } from './Playhead';
import { Reframed } from './Reframed';
import { Stamp } from './Stamp';
import { Still } from './Still';
import { Transport } from './Transport';
import { useGifPlayhead } from './useGifPlayhead';
import { usePlayhead } from './usePlayhead';

type Props = {
  source: ProjectSource;
  edit: EditSpec;
  /** For an editor whose tools move a clip's playhead. */
  playhead?: Playhead;
  /** For an editor whose tools move a GIF's playhead. */
  gifPlayhead?: GifPlayhead;
  /** Without it, nothing can be moved. */
  handling?: Handling;
  /** With it, the picture is whole and bare, and this lies over it. */
  overWhole?(frame: Size): ReactElement;
};

/** The picture with its overlays, as large as its parent allows. */
export const Stage = observer(function Stage({
  source: { uri, info },
  edit: full,
  playhead: given,
  gifPlayhead,
  overWhole,
  handling,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const edit = overWhole ? { ...full, crop: undefined, overlays: [] } : full;
  const playhead = usePlayhead(info, full, given);
  const needsFrames = blurringMarksOf(edit).length > 0;
  useLayoutEffect(() => playhead.needFrames(needsFrames), [playhead, needsFrames]);
  const focused = useIsFocused();
  useEffect(() => (focused ? playhead.pause : undefined), [focused, playhead]);
  const gif = useGifPlayhead(info, edit, gifPlayhead);
  const [room, setRoom] = useState<Size | null>(null);
  const capture = useMemo(() => fixClock(info.capture, edit.clock), [info.capture, edit.clock]);

  const fitted = room && fitInside(frameOf(info, edit), room);
  const frame = fitted && { width: onPixel(fitted.width), height: onPixel(fitted.height) };
  return (
    <View style={[styles.stage, { backgroundColor: palette.stage }]}>
      <View
        style={[styles.room, info.kind !== 'image' && styles.aboveTransport, overWhole && styles.forHandles]}
        // A screen that is covered has no size on the web. The last one is kept, and with it the player.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setRoom(layout)}
      >
        {room && frame && (
          <View
            role="group"
            aria-label={t('stage.preview')}
            style={[
              styles.picture,
              frame,
              { left: onPixel((room.width - frame.width) / 2), top: onPixel((room.height - frame.height) / 2) },
            ]}
          >
            {gif ? (
              <GifFrame path={uri} playhead={gif} frame={frame} edit={pictureEditOf(edit)} />
            ) : playhead.usesPlayer ? (
              <Reframed to={exactFraming(info, edit)} frame={frame}>
                <Clip path={uri} playhead={playhead} />
              </Reframed>
            ) : (
              <Still path={uri} playhead={playhead} frame={frame} edit={pictureEditOf(edit)} />
            )}
            {edit.overlays.map((layer, index) => {
              const shared = { frame, handling: handling && handlingOf(handling, edit, index) };
              if (layer.kind !== 'timestamp') return <Mark key={index} layer={layer} {...shared} />;
              return (
                stampStart(layer.style, capture) && (
                  <Stamp key={index} layer={layer} capture={capture} playhead={gif ?? playhead} {...shared} />
                )
              );
            })}
            {overWhole?.(frame)}
          </View>
        )}
      </View>
      {gif && <GifTransport playhead={gif} />}
      {info.kind === 'video' && <Transport playhead={playhead} sound={planSound(info, edit)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  // Above the scrubber, which would otherwise take a touch meant for an overlay at the bottom edge.
  room: { flex: 1, margin: space.sm, zIndex: 1 },
  aboveTransport: { marginBottom: 0 },
  forHandles: { margin: space.lg, marginBottom: space.md, marginTop: space.md },
  picture: { position: 'absolute' },
});
