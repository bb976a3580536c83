import { MPEGDecoder } from 'mpg123-decoder';
import { framesIn } from '../audio/block';
import { splitEvenly, type RunDecoder } from '../audio/decode/decoder';
import { toPcm } from './sound/result';

const PACKET_FRAMES = [384, 576, 1152];

const hasSyncWord = ([first, second = 0]: Uint8Array): boolean => first === 0xff && second >= 0xe0;

/** MPEG audio of all three layers. */
export async function open(): Promise<RunDecoder> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  return {
    async decode(packets) {
      const frames = packets.map(({ data }) => data);
      if (!frames.every(hasSyncWord)) throw new Error('An MPEG audio packet has no header');
      await decoder.reset();
      // It holds the first packet back until it has seen the second, so only the whole run can be counted.
      const pcm = toPcm(decoder.decodeFrames(frames));
      if (!PACKET_FRAMES.includes(framesIn(pcm.channels) / frames.length)) throw new Error('Packets gave no sound');
      return splitEvenly(pcm, frames.length);
    },
    close: () => decoder.free(),
  };
}
