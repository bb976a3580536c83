import { describeError, ProblemError, type DevicePaths, type Size } from '@video-stamp/model';
import type { InputVideoTrack } from 'mediabunny';
import { watchEach } from '../../device/watchdog';
import { PictureReader } from '../pictureReader';
import { sampleSinkOf } from '../sampleSink';
import { isFrozen, pictureFault } from './compare';
import { signatureOf, type Signature } from './signature';

/** What the frame that starts at `atMs` should look like. */
export type Sample = { atMs: number; signature: Signature };

export type Reading = { pixels: DevicePaths['pixels']; softwareDecoder?: boolean };

/** A file's clock rounds the time at which a frame starts. */
const ROUNDING_MS = 0.1;

async function findFault(
  track: InputVideoTrack,
  samples: Sample[],
  size: Size,
  { pixels, softwareDecoder }: Reading,
): Promise<string | null> {
  const reader = await PictureReader.open(
    { video: { track, segments: [] }, stored: size, mirrored: false, rotation: 0, interlaced: false },
    pixels,
  );
  const sink = sampleSinkOf(track, softwareDecoder);
  const times = samples.map(({ atMs }) => (atMs + ROUNDING_MS) / 1000);
  let before: { wanted: Signature; found: Signature } | undefined;
  let index = 0;
  for await (using frame of watchEach('decoder', sink.samplesAtTimestamps(times))) {
    const { atMs, signature: wanted } = samples[index++]!;
    const found = frame && signatureOf(await reader.read(frame), size);
    const frozen = before && found && isFrozen([before.wanted, wanted], [before.found, found]);
    const fault = found ? (pictureFault(wanted, found) ?? (frozen ? 'a frozen picture' : null)) : 'no picture';
    if (fault || !found) return `${fault} at ${(atMs / 1000).toFixed(1)} s`;
    before = { wanted, found };
  }
  return null;
}

/** Decodes the frames that were sampled, and says what is wrong with the first bad one. */
export const readBack = (...request: Parameters<typeof findFault>): Promise<string | null> =>
  findFault(...request).catch((error: unknown) => {
    if (error instanceof ProblemError) throw error;
    return `pictures that do not decode: ${describeError(error)}`;
  });
