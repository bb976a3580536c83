import { useVideoPlayer, VideoView } from 'expo-video';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLentUri } from '../../components/useLentUri';
import { Waiting } from '../Waiting';
import type { Playhead } from './Playhead';

function Player({ uri, playhead }: { uri: string; playhead: Playhead }): ReactElement {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);

  const [shown, setShown] = useState(false);
  useEffect(() => playhead.attach(player), [playhead, player]);

  // A browser that lacks a clip's video codec reports no error: it plays the sound alone.
  const checkPicture = (): void => {
    setShown(true);
    if (view.current?.nativeRef.current?.videoWidth === 0) playhead.giveUpPlayer();
  };

  return (
    <>
      {!shown && <Waiting staged />}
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
    </>
  );
}

/** A clip in the system's player. `path` is in the app's folder. */
export const Clip = memo(function Clip({ path, playhead }: { path: string; playhead: Playhead }): ReactElement {
  const { uri, problem } = useLentUri(path);
  useEffect(() => {
    if (problem) playhead.giveUpPlayer();
  }, [problem, playhead]);
  return uri === undefined ? <Waiting staged /> : <Player uri={uri} playhead={playhead} />;
});

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
