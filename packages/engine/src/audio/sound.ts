import type { SourceMs } from '@video-stamp/model';
import type { AudioSource } from 'mediabunny';

/** An export's sound. Each step of `writing` adds a little more, and gives the time that it has reached. */
export type Sound = { source: AudioSource; writing: AsyncGenerator<SourceMs, void> };

/** Writes the sound alongside the picture, so that the muxer holds back neither. */
export function pace({ writing }: Sound): (until: number) => Promise<void> {
  let reached = -Infinity;
  return async (until) => {
    while (reached < until) reached = (await writing.next()).value ?? Infinity;
  };
}
