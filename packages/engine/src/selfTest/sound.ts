import type { Block } from '../audio/block';
import { encodeSound } from '../audio/encode';
import { pace } from '../audio/sound';
import { openDecoder } from '../audio/decode/openDecoder';
import { openInput } from '../clip/input';
import type { Io } from '../context';
import { memoryMp4 } from '../device/memoryFile';

const FORMAT = { sampleRate: 48_000, numberOfChannels: 2 };
const FRAMES = 12_000;

async function* tone(): AsyncGenerator<Block> {
  const wave = Float32Array.from(
    { length: FRAMES },
    (_, i) => Math.sin((2 * Math.PI * 440 * i) / FORMAT.sampleRate) / 2,
  );
  yield await Promise.resolve([wave, wave]);
}

/** Encodes a tone as an export would, and decodes it again. */
export async function testSound(io: Io): Promise<string> {
  const sound = await encodeSound(tone(), FRAMES, FORMAT, io);
  const file = await memoryMp4(async (output) => {
    output.addAudioTrack(sound.source);
    await output.start();
    await pace(sound)(Infinity);
    await output.finalize();
  });
  using input = openInput(file);
  const track = (await input.getPrimaryAudioTrack())!;
  if (!(await openDecoder(track, io))) throw new Error('no AAC decoder');
  await sound.check.verify(track, io);
  const has = (name: string): string => `${name} ${name in self ? 'present' : 'absent'}`;
  return `AAC; ${has('AudioEncoder')}, ${has('AudioDecoder')}`;
}
