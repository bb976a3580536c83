import { useIsFocused } from '@react-navigation/native';
import {
  allowedEdit,
  blurringMarksOf,
  EMPTY_EDIT,
  exactFraming,
  FIT,
  fitInside,
  fixClock,
  frameOf,
  pictureEditOf,
  planSound,
  withFraming,
  type Counter,
  type EditSpec,
  type Size,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ProjectSource } from '../../data/projects.types';
import { entitlementStore } from '../../stores/entitlement';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Clip } from './Clip';
import { GifFrame } from './GifFrame';
import type { GifPlayhead } from './GifPlayhead';
import { GifTransport } from './GifTransport';
import type { Handling, Surface } from './handling';
import type { Lens } from './Lens';
import { Overlays } from './Overlays';
import { onPixel } from './pixels';
import type { Playhead } from './Playhead';
import { Reframed } from './Reframed';
import { Still } from './Still';
import { swipeGesture } from './swipe';
import { Transport } from './Transport';
import { useGifPlayhead } from './useGifPlayhead';
import { usePlayhead } from './usePlayhead';
import { Zoomable } from './Zoomable';

type Props = {
  source: ProjectSource;
  /** The file's place in its batch. */
  counter?: Counter;
  edit: EditSpec;
  /** For an editor whose tools move a clip's playhead. */
  playhead?: Playhead;
  /** For an editor whose tools move a GIF's playhead. */
  gifPlayhead?: GifPlayhead;
  /** Without it, nothing can be moved. */
  handling?: Handling;
  /** With it, the picture is whole and bare, and this lies over it. */
  overWhole?(frame: Size): ReactElement;
  /** With it, the picture can be zoomed and compared with the original, and `surface` gets its touches. */
  lens?: Lens;
  surface?: Surface;
};

/** The picture with its overlays, as large as its parent allows. */
export const Stage = observer(function Stage({
  source,
  counter,
  edit: full,
  playhead: given,
  gifPlayhead,
  overWhole,
  handling,
  lens,
  surface,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const { uri, info } = source;
  const edit = overWhole
    ? { ...withFraming(full, info, { rotation: full.rotation }), overlays: [] }
    : allowedEdit(entitlementStore.value, full);
  const playhead = usePlayhead(info, full, given);
  const needsFrames = blurringMarksOf(edit).length > 0;
  useLayoutEffect(() => playhead.needFrames(needsFrames), [playhead, needsFrames]);
  const focused = useIsFocused();
  useEffect(() => (focused ? playhead.pause : undefined), [focused, playhead]);
  const gif = useGifPlayhead(info, edit, gifPlayhead);
  const [room, setRoom] = useState<Size | null>(null);
  const capture = useMemo(() => fixClock(info.capture, edit.clock), [info.capture, edit.clock]);

  const shown = pictureEditOf(lens?.comparing ? { ...EMPTY_EDIT, rotation: edit.rotation, crop: edit.crop } : edit);

  const pictureIn = (room: Size): ReactElement => {
    const fitted = fitInside(frameOf(info, edit), room);
    const times = (by: number): Size => ({ width: onPixel(fitted.width * by), height: onPixel(fitted.height * by) });
    const { scale, x, y } = lens?.rest ?? FIT;
    const frame = times(scale);
    const corner = {
      left: onPixel((room.width - frame.width) / 2 + x),
      top: onPixel((room.height - frame.height) / 2 + y),
    };
    const picture = (
      <View role="group" aria-label={t('stage.preview')} style={[styles.picture, frame, corner]}>
        {gif ? (
          <GifFrame path={uri} playhead={gif} frame={frame} edit={shown} />
        ) : playhead.usesPlayer ? (
          <Reframed to={exactFraming(info, edit)} frame={frame}>
            <Clip path={uri} playhead={playhead} />
          </Reframed>
        ) : (
          <Still path={uri} playhead={playhead} frame={frame} within={times(lens?.detail ?? 1)} edit={shown} />
        )}
        <Overlays
          edit={edit}
          frame={frame}
          source={source}
          counter={counter}
          capture={capture}
          playhead={gif ?? playhead}
          handling={surface?.drag ? undefined : handling}
          hidden={lens?.comparing}
        />
        {!lens?.comparing && surface?.over?.(frame)}
        {overWhole?.(frame)}
      </View>
    );
    if (!lens) return picture;
    return (
      <Zoomable lens={lens} room={room} fitted={fitted} surface={surface} locked={overWhole !== undefined}>
        {picture}
      </Zoomable>
    );
  };

  const area = (
    <View
      collapsable={false}
      style={[styles.room, info.kind !== 'image' && styles.aboveTransport, overWhole && styles.forHandles]}
      // A screen that is covered has no size on the web. The last one is kept, and with it the player.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setRoom(layout)}
    >
      {room && pictureIn(room)}
    </View>
  );

  return (
    <View style={[styles.stage, { backgroundColor: palette.stage }]}>
      {handling?.onSwipe ? <GestureDetector gesture={swipeGesture(handling.onSwipe)}>{area}</GestureDetector> : area}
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
  picture: { position: 'absolute', pointerEvents: 'box-none' },
});
