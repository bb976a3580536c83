import { useIsFocused } from '@react-navigation/native';
import {
  blurringMarksOf,
  exactFraming,
  fitInside,
  fixClock,
  frameOf,
  pictureEditOf,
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
import { handlingOf, type Handling } from './handling';
import { Mark } from './Mark';
import { onPixel } from './pixels';
import { Playhead } from './Playhead';
import { Reframed } from './Reframed';
import { Stamp } from './Stamp';
import { Still } from './Still';
import { Transport } from './Transport';

type Props = {
  source: ProjectSource;
  edit: EditSpec;
  /** Without it, nothing can be moved. */
  handling?: Handling;
  /** With it, the picture is whole and bare, and this lies over it. */
  overWhole?(frame: Size): ReactElement;
};

/** The picture with its overlays, as large as its parent allows. */
export const Stage = observer(function Stage({
  source: { uri, info },
  edit: full,
  overWhole,
  handling,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const edit = overWhole ? { ...full, crop: undefined, overlays: [] } : full;
  const isClip = info.kind === 'video';
  const [playhead] = useState(() =>
    isClip ? new Playhead(info.durationMs, !info.playersDiffer) : new Playhead(0, false),
  );
  const needsFrames = blurringMarksOf(edit).length > 0;
  useLayoutEffect(() => playhead.needFrames(needsFrames), [playhead, needsFrames]);
  const focused = useIsFocused();
  useEffect(() => (focused ? playhead.pause : undefined), [focused, playhead]);
  const [room, setRoom] = useState<Size | null>(null);
  const capture = useMemo(() => fixClock(info.capture, edit.clock), [info.capture, edit.clock]);

  const fitted = room && fitInside(frameOf(info, edit), room);
  const frame = fitted && { width: onPixel(fitted.width), height: onPixel(fitted.height) };
  return (
    <View style={[styles.stage, { backgroundColor: palette.stage }]}>
      <View
        style={[styles.room, isClip && styles.aboveTransport, overWhole && styles.forHandles]}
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
            {playhead.usesPlayer ? (
              <Reframed to={exactFraming(info, edit)} frame={frame}>
                <Clip path={uri} playhead={playhead} />
              </Reframed>
            ) : (
              <Still path={uri} playhead={playhead} frame={frame} edit={pictureEditOf(edit)} />
            )}
            {edit.overlays.map((layer, index) => {
              const shared = { frame, handling: handling && handlingOf(handling, edit, index) };
              if (layer.kind === 'watermark') return <Mark key={index} layer={layer} {...shared} />;
              return (
                stampStart(layer.style, capture) && (
                  <Stamp key={index} layer={layer} capture={capture} playhead={playhead} {...shared} />
                )
              );
            })}
            {overWhole?.(frame)}
          </View>
        )}
      </View>
      {isClip && <Transport playhead={playhead} hasSound={info.audio !== null} />}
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
