import { ProblemError, type Size } from '@video-stamp/model';
import { openInput } from '../clip/input';
import type { ReadableFile } from '../context';

export type Expected = { size: Size; durationMs: number; frames: number; soundEndMs: number | null };

const LENGTH_TOLERANCE_MS = 20;
/** An encoder pads sound out to whole packets. */
const SOUND_TOLERANCE_MS = 100;

async function findFault(
  file: ReadableFile,
  { size, durationMs, frames, soundEndMs }: Expected,
): Promise<string | null> {
  using input = openInput(file);
  const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!video) return 'no picture';
  if (Boolean(audio) !== (soundEndMs !== null)) return audio ? 'unwanted sound' : 'no sound';
  const soundMs = ((await audio?.computeDuration()) ?? 0) * 1000;
  if (Math.abs(soundMs - (soundEndMs ?? 0)) > SOUND_TOLERANCE_MS) return `${Math.round(soundMs)} ms of sound`;
  const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
  if (width !== size.width || height !== size.height) return `${width} × ${height} pixels`;
  const { packetCount } = await video.computePacketStats();
  if (packetCount !== frames) return `${packetCount} of ${frames} frames`;
  // From the header: with uneven frames stored out of order, the index does not give the last one its own length.
  const length = ((await video.getDurationFromMetadata()) ?? 0) * 1000;
  return Math.abs(length - durationMs) > LENGTH_TOLERANCE_MS ? `${Math.round(length)} ms long` : null;
}

/** Reopens an export, since an encoder can crop or drop frames without a word. */
export async function verifyClip(file: ReadableFile, expected: Expected): Promise<void> {
  const detail = await findFault(file, expected);
  if (detail) throw new ProblemError('output-check-failed', { detail });
}
