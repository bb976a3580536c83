import type { MediaInfo } from '@video-stamp/model';
import { Image } from 'expo-image';
import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onStage, radius, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Print } from '../Print';
import { Text } from '../Text';
import type { Thumbnail } from './thumbnails';

type Props = {
  thumbnail: Thumbnail;
  kind: MediaInfo['kind'];
  /** How many files a batch has. */
  count?: number;
};

/** A square frame of the contact sheet, as wide as its parent. */
export function ProjectPicture({ thumbnail, kind, count }: Props): ReactElement {
  return (
    <Print aria-hidden style={styles.frame}>
      {thumbnail.status === 'ready' && (
        <Image source={thumbnail.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      )}
      {thumbnail.status === 'failed' && <Icon icon={ImageOff} color={onStage.muted} />}
      {kind !== 'image' && (
        <View style={[styles.badge, styles.kind]}>
          <Icon icon={kind === 'gif' ? Repeat : Play} size="xs" color={onStage.text} />
        </View>
      )}
      {count !== undefined && (
        <View style={[styles.badge, styles.count]}>
          <Icon icon={Copy} size="xs" color={onStage.text} />
          <Text variant="caption" maxFontSizeMultiplier={1} style={styles.number}>
            {count}
          </Text>
        </View>
      )}
    </Print>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', borderRadius: radius.pill, backgroundColor: onStage.scrim },
  kind: { left: space.xs, bottom: space.xs, padding: space.xs },
  count: {
    top: space.xs,
    right: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  number: { color: onStage.text },
});
