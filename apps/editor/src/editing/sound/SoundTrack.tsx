import { SECOND_MS } from '@video-stamp/model';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLentUri } from '../../components/useLentUri';
import { StageNote } from '../stage/StageNote';

type Props = {
  /** In the app's folder. */
  path: string;
  playing: boolean;
  /** How far the picture has got, counted from where the sound starts. */
  atMs: number;
  loop: boolean;
};

const CHECK_EVERY_MS = 500;
/** A seek can be heard, so a drift smaller than this is left alone. */
const MAX_DRIFT_S = 0.25;

function Player({ uri, playing, atMs, loop }: Omit<Props, 'path'> & { uri: string }): ReactElement | null {
  const { t } = useTranslation('video');
  // Otherwise iOS ends the audio session at each pause, which stops the clip's player too.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
  const { error } = useAudioPlayerStatus(player);

  const catchUp = useEffectEvent((allowedS: number): void => {
    const { duration, currentTime } = player;
    const at = atMs / SECOND_MS;
    if (!(duration > 0) || (!loop && at >= duration)) return;
    const drift = Math.abs(currentTime - (at % duration));
    if (Math.min(drift, duration - drift) >= allowedS) void player.seekTo(at % duration, 0, 0);
  });
  useEffect(() => {
    if (error) return;
    if (!playing) return player.pause();
    Object.assign(player, { loop });
    catchUp(0);
    player.play();
    const timer = setInterval(() => catchUp(MAX_DRIFT_S), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, playing, loop, error]);

  return error ? <StageNote text={t('sound.unplayable')} /> : null;
}

/** Plays a sound file in step with a picture. It shows nothing, unless the system cannot play the file. */
export function SoundTrack({ path, ...rest }: Props): ReactElement | null {
  const { uri } = useLentUri(path);
  return uri === undefined ? null : <Player uri={uri} {...rest} />;
}
