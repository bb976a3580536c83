import type { MediaKind } from '@video-stamp/model';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useLentUri } from '../../components/useLentUri';
import { space } from '../../theme/tokens';

function Player({ uri, label }: { uri: string; label: string }): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      aria-label={label}
      style={styles.media}
    />
  );
}

export function ExportedMedia({ path, kind }: { path: string; kind: MediaKind }): ReactElement | null {
  const { t } = useTranslation('exporting');
  const { uri, problem } = useLentUri(path);
  if (problem) {
    return (
      <View style={styles.gone}>
        <Banner kind="error" text={t('gone.title')} />
      </View>
    );
  }
  if (uri === undefined) return null;
  if (kind === 'video') return <Player uri={uri} label={t('exported')} />;
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={t('exported')}
      contentFit="contain"
      cachePolicy="none"
      style={styles.media}
    />
  );
}

const styles = StyleSheet.create({
  media: { position: 'absolute', width: '100%', height: '100%' },
  gone: { flex: 1, justifyContent: 'center', padding: space.lg },
});
