import type { MediaInfo } from '@video-stamp/model';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onStage, radius, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Print } from '../Print';
import type { Thumbnail } from './thumbnails';

/** A square frame of the contact sheet, as wide as its parent. */
export function ProjectPicture({ thumbnail, kind }: { thumbnail: Thumbnail; kind: MediaInfo['kind'] }): ReactElement {
  return (
    <Print aria-hidden style={styles.frame}>
      {thumbnail.status === 'ready' && (
        <Image source={thumbnail.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      )}
      {thumbnail.status === 'failed' && <Icon icon={ImageOff} color={onStage.muted} />}
      {kind !== 'image' && (
        <View style={styles.badge}>
          <Icon icon={kind === 'gif' ? Repeat : Play} size="xs" color={onStage.text} />
        </View>
      )}
    </Print>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: onStage.scrim,
  },
});
