import { ProblemError, type Notice } from '@video-stamp/model';
import type { InputAudioTrack } from 'mediabunny';
import type { Placed } from '../../clip/timeline';
import type { Io } from '../../context';
import { align } from '../align';
import { silence, toFrames, type Block, type Blocks, type SoundFormat } from '../block';
import { soundFormatName } from '../codec';
import { openDecoder } from './openDecoder';
import { PieceReader } from './PieceReader';

/** Each reading of `blocks` decodes afresh. `notices` is complete once they have been read. */
export type DecodedSound = { format: SoundFormat; blocks: Blocks; notices: () => Notice[] };

async function formatFor(track: InputAudioTrack): Promise<SoundFormat> {
  const [sampleRate, channels] = [await track.getSampleRate(), await track.getNumberOfChannels()];
  // HE-AAC v2 is stereo that calls itself mono, at half its rate.
  const mayBeStereo = (await track.getCodec()) === 'aac' && sampleRate <= 24000;
  return {
    sampleRate: sampleRate % 11025 === 0 ? 44100 : 48000,
    numberOfChannels: channels === 1 && !mayBeStereo ? 1 : 2,
  };
}

/** The decoding end: the shown parts of a track as one stream, in mono or stereo at a rate that AAC encoders take. */
export async function decodeSound({ track, segments }: Placed<InputAudioTrack>, io: Io): Promise<DecodedSound> {
  const format = await formatFor(track);
  let isDamaged = false;

  async function* blocks(): AsyncGenerator<Block> {
    const [decoder, name] = [await openDecoder(track, io), await soundFormatName(track)];
    if (!decoder) throw new ProblemError('sound-undecodable', { format: name });
    const reader = new PieceReader(track, decoder, name);
    try {
      let written = 0;
      for (const { from, to, at } of segments) {
        const [start, end] = [Math.max(written, toFrames(at, format)), toFrames(at + to - from, format)];
        if (end <= start) continue;
        yield* silence(start - written, format);
        const span = { from: from + start / format.sampleRate - at, frames: end - start };
        yield* align(reader.read(span.from, to), span, format);
        written = end;
      }
    } finally {
      isDamaged ||= reader.damaged > 0;
      await decoder.close?.();
    }
  }
  return {
    format,
    blocks: { [Symbol.asyncIterator]: blocks },
    notices: () => (isDamaged ? [{ code: 'sound-damaged' }] : []),
  };
}
