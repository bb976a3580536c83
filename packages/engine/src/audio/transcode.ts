import { aacBitrate, ProblemError, type SourceMs } from '@video-stamp/model';
import { AudioSampleSink, AudioSampleSource, canEncodeAudio, Quality, type InputAudioTrack } from 'mediabunny';
import { toSourceMs } from '../clip/openClip';
import type { Placed } from '../clip/timeline';
import type { Io } from '../context';
import { loadFillIn } from '../loadFillIn';
import type { Sound } from './sound';

/** Decodes the shown parts of a track and encodes them as AAC. */
export async function transcodeSound(
  { track, segments }: Placed<InputAudioTrack>,
  durationMs: SourceMs,
  io: Io,
): Promise<Sound> {
  if (!(await track.canDecode())) {
    const codec = (await track.getCodec()) ?? (await track.getInternalCodecId());
    throw new ProblemError('unsupported-format', { format: `${String(codec).toUpperCase()} sound` });
  }
  const numberOfChannels = Math.min(2, await track.getNumberOfChannels());
  const sampleRate = (await track.getSampleRate()) === 44100 ? 44100 : 48000;
  const quality = new Quality({ bitrate: aacBitrate(numberOfChannels) });
  if (!(await canEncodeAudio('aac', { numberOfChannels, sampleRate, quality }))) await loadFillIn('aacEncoder', io);
  const source = new AudioSampleSource({ codec: 'aac', quality, transform: { numberOfChannels, sampleRate } });

  async function* write(): AsyncGenerator<SourceMs, void> {
    for (const { from, to, at } of segments) {
      const end = Math.min(to, from + durationMs / 1000 - at);
      for await (using sample of new AudioSampleSink(track).samples(from, end)) {
        const frameAt = (time: number): number => Math.round((time - sample.timestamp) * sample.sampleRate);
        const [first, last] = [Math.max(0, frameAt(from)), Math.min(sample.numberOfFrames, frameAt(end))];
        if (last <= first) continue;
        using shown = sample.trim(first, last);
        shown.setTimestamp(Math.max(0, shown.timestamp - from) + at);
        await source.add(shown);
        yield toSourceMs(shown.timestamp + shown.duration);
      }
    }
  }
  return { source, writing: write() };
}
