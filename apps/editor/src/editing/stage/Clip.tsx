import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { files } from '../../platform/files';
import type { Playhead } from './Playhead';

function Player({ uri, playhead }: { uri: string; playhead: Playhead }): ReactElement {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  const focused = useIsFocused();

  useEffect(() => playhead.attach(player), [playhead, player]);
  useEffect(() => {
    if (!focused) playhead.pause();
  }, [focused, playhead]);

  // A browser that lacks a clip's video codec reports no error: it plays the sound alone.
  const checkPicture = (): void => {
    if (view.current?.nativeRef.current?.videoWidth === 0) playhead.giveUpPlaying();
  };

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls={false}
      contentFit="fill"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface is not clipped by its parent, and does not move with a screen's transition.
      surfaceType="textureView"
      onFirstFrameRender={checkPicture}
      style={styles.fill}
    />
  );
}

/** A clip in the system's player. `path` is in the app's folder. */
export function Clip({ path, playhead }: { path: string; playhead: Playhead }): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const loan = files.lend(path);
    loan.then((lent) => setUri(lent.uri), playhead.giveUpPlaying);
    return () =>
      void loan.then(
        (lent) => lent.release(),
        () => undefined,
      );
  }, [path, playhead]);
  return uri === null ? null : <Player uri={uri} playhead={playhead} />;
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
