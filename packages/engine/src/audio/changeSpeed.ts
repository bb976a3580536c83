import { Stretch } from '@soundtouchjs/core';
import { emptyBlock, framesIn, silence, toFrames, type Block, type Blocks, type SoundFormat } from './block';

/**
 * The sound is cut into overlapping grains, each of which plays at its own speed and so strays from the picture.
 * SoundTouch's usual grains of up to 125 ms stray by several frames. The search still spans a wave of a low voice.
 */
const GRAIN = { sequenceMs: 30, seekWindowMs: 12, overlapMs: 8 };

/** The silence to put first, so that a sound is on average neither early nor late. */
function leadSeconds(speed: number): number {
  const hopMs = GRAIN.sequenceMs - GRAIN.overlapMs;
  return (GRAIN.overlapMs + GRAIN.seekWindowMs / 2 + (hopMs / 2) * (1 - speed)) / 1000;
}

/** SoundTouch takes only interleaved stereo. */
function interleave([left, right = left]: Block): Float32Array {
  const samples = new Float32Array(2 * left!.length);
  for (let i = 0; i < left!.length; i++) {
    // One value that is not a number would spoil the search for the next grain.
    samples[2 * i] = left![i]! || 0;
    samples[2 * i + 1] = right![i]! || 0;
  }
  return samples;
}

/** The sound at another speed and the same pitch, followed by a little silence. */
export async function* changeSpeed(blocks: Blocks, speed: number, format: SoundFormat): AsyncGenerator<Block> {
  const stretch = new Stretch({ sampleRate: format.sampleRate, createBuffers: true });
  stretch.setStretchParameters(GRAIN);
  stretch.tempo = speed;
  const [input, output] = [stretch.inputBuffer!, stretch.outputBuffer!];

  function push(block: Block): Block {
    if (framesIn(block) > 0) input.putSamples(interleave(block), 0, framesIn(block));
    stretch.process();
    const frames = output.frameCount;
    const samples = new Float32Array(2 * frames);
    output.extract(samples, 0, frames);
    output.receive(frames);
    return emptyBlock(format.numberOfChannels, frames).map((channel, side) => {
      for (let i = 0; i < frames; i++) channel[i] = samples[2 * i + side]!;
      return channel;
    });
  }

  for (const block of silence(toFrames(leadSeconds(speed), format), format)) yield push(block);
  for await (const block of blocks) yield push(block);
  // It has no flush, and holds the end back until more comes.
  for (const block of silence(2 * stretch.inputChunkSize, format)) yield push(block);
}
