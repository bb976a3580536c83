import { useIsFocused } from '@react-navigation/native';
import {
  allowedEdit,
  fitInside,
  musicVolume,
  SECOND_MS,
  sizeOfAspect,
  type EditSpec,
  type Size,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { entitlementStore } from '../../stores/entitlement';
import { onStage, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { SoundTrack } from '../sound/SoundTrack';
import type { Handling } from '../stage/handling';
import { onPixel } from '../stage/pixels';
import { Scrubber } from '../stage/Scrubber';
import { SlidePicture } from './SlidePicture';
import type { SlidePlayhead } from './SlidePlayhead';

const SlideTransport = observer(function SlideTransport({ playhead }: { playhead: SlidePlayhead }): ReactElement {
  const focused = useIsFocused();
  useEffect(() => (focused ? playhead.pause : undefined), [focused, playhead]);
  const { atMs, lengthMs, playing } = playhead;
  const { settings } = playhead.show;
  return (
    <View>
      {settings.musicUri !== undefined && (
        <SoundTrack
          key={settings.musicUri}
          path={settings.musicUri}
          // Stacked editors share the playhead, and only the top one may be heard.
          playing={playing && focused}
          atMs={atMs}
          offsetMs={settings.musicOffsetMs}
          loop={settings.musicLoop}
          volumeFor={(musicMs) => musicVolume(settings, lengthMs, musicMs, atMs)}
        />
      )}
      <Scrubber playhead={playhead} outputMs={atMs} lengthMs={lengthMs} min={0} max={lengthMs} keyStep={SECOND_MS} />
    </View>
  );
});

type Props = { playhead: SlidePlayhead; edit: EditSpec; handling?: Handling };

/** A slideshow as it will be exported, as large as its parent allows. */
export const SlideStage = observer(function SlideStage(props: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { stage } = usePalette();
  const [room, setRoom] = useState<Size | null>(null);
  const fitted = room && fitInside(sizeOfAspect(props.playhead.show.settings.aspect), room);
  const frame = fitted && { width: onPixel(fitted.width), height: onPixel(fitted.height) };
  return (
    <View style={[styles.stage, { backgroundColor: stage }]}>
      <View
        style={styles.room}
        // A screen that is covered has no size on the web.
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
            <SlidePicture {...props} edit={allowedEdit(entitlementStore.value, props.edit)} frame={frame} />
          </View>
        )}
      </View>
      <SlideTransport playhead={props.playhead} />
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  room: { flex: 1, margin: space.sm, marginBottom: 0, zIndex: 1 },
  // A black letterbox would otherwise be lost on the stage.
  picture: { position: 'absolute', outlineWidth: 1, outlineStyle: 'solid', outlineColor: onStage.hairline },
});
