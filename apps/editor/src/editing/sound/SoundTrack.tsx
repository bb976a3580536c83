import { SECOND_MS } from '@video-stamp/model';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLentUri } from '../../components/useLentUri';
import { StageNote } from '../stage/StageNote';

type Props = {
  /** In the app's folder. */
  path: string;
  playing: boolean;
  /** How far the picture has got, counted from where the sound starts. */
  atMs: number;
  /** Where in the file the sound starts, and each lap of a loop. */
  offsetMs?: number;
  loop: boolean;
  /** How loud a file of this length is now, from 0 to 1. */
  volumeFor?(durationMs: number): number;
};

/** By default an iPhone's silent switch mutes this player, and on Android it takes the audio focus from the clip's. */
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' } as const;

const CHECK_EVERY_MS = 500;
/** A seek can be heard, so a drift smaller than this is left alone. */
const MAX_DRIFT_S = 0.25;

function Player({
  uri,
  playing,
  atMs,
  offsetMs = 0,
  loop,
  volumeFor,
}: Omit<Props, 'path'> & { uri: string }): ReactElement | null {
  const { t } = useTranslation('video');
  // Otherwise iOS ends the audio session at each pause, which stops the clip's player too.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
  const { error: errorNow, duration } = useAudioPlayerStatus(player);
  // An error comes in one status only: the next has none.
  const [error, setError] = useState(errorNow);
  if (errorNow && !error) setError(errorNow);
  useEffect(() => void setAudioModeAsync(AUDIO_MODE).catch(console.warn), []);
  const [at, offset] = [atMs / SECOND_MS, offsetMs / SECOND_MS];
  const lapLength = duration - offset;
  const lap = lapLength > 0 ? Math.floor(at / lapLength) : 0;
  const heard = playing && (loop || lap === 0);
  // The player's own loop goes back to the start of the file, so with an offset each lap needs a seek.
  const lapToSeek = offset > 0 ? lap : 0;

  const volume = duration > 0 ? (volumeFor?.(duration * SECOND_MS) ?? 1) : 1;
  useEffect(() => void Object.assign(player, { volume }), [player, volume]);

  const catchUp = useEffectEvent((allowedS: number): void => {
    const length = player.duration - offset;
    if (!(length > 0) || (!loop && at >= length)) return;
    const due = offset + (at % length);
    const drift = Math.abs(player.currentTime - due);
    if (Math.min(drift, Math.abs(player.duration - drift)) >= allowedS) void player.seekTo(due, 0, 0);
  });
  useEffect(() => {
    if (error) return;
    if (!heard) return player.pause();
    Object.assign(player, { loop });
    catchUp(0);
    player.play();
    const timer = setInterval(() => catchUp(MAX_DRIFT_S), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, heard, loop, offset, lapToSeek, error]);

  return error ? <StageNote text={t('sound.unplayable')} /> : null;
}

/** Plays a sound file in step with a picture. It shows nothing, unless the system cannot play the file. */
export function SoundTrack({ path, ...rest }: Props): ReactElement | null {
  const { uri } = useLentUri(path);
  return uri === undefined ? null : <Player key={uri} uri={uri} {...rest} />;
}
