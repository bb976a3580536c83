import type { Notice, SourceMs } from '@video-stamp/model';
import type { AudioSource } from 'mediabunny';
import type { SoundCheck } from './SoundCheck';

/** An export's sound. */
export type Sound = {
  source: AudioSource;
  /** Each step adds a little more, and gives the time that it has reached. */
  writing: AsyncGenerator<SourceMs, void>;
  endMs: number;
  /** Copied packets have none. */
  check?: SoundCheck;
  /** Complete once all is written. */
  notices(): Notice[];
};

/** Writes the sound alongside the picture, so that the muxer holds back neither. */
export function pace({ writing }: Pick<Sound, 'writing'>): (until: number) => Promise<void> {
  let reached = -Infinity;
  return async (until) => {
    while (reached < until) reached = (await writing.next()).value ?? Infinity;
  };
}
