import { ProblemError, type Size } from '@video-stamp/model';
import { MP4, type InputAudioTrack, type InputVideoTrack } from 'mediabunny';
import type { Sound } from '../audio/sound';
import { openInput } from '../clip/input';
import type { Io, ReadableFile } from '../context';
import { DeviceFault, failedCheck } from '../device/fault';
import { testSound } from '../selfTest/sound';
import { LENGTH_TOLERANCE_MS, type PictureCheck } from './check/PictureCheck';

export type Expected = {
  pictures: { size: Size; check?: PictureCheck };
  sound: Sound | null;
  durationMs: number;
  frames: number;
};

/** An encoder pads sound out to whole packets. */
const SOUND_TOLERANCE_MS = 100;

const failed = (detail: string): ProblemError => new ProblemError('output-check-failed', { detail });

async function verifyPictures(
  video: InputVideoTrack | null,
  { pictures, durationMs, frames }: Expected,
): Promise<void> {
  const { size, check } = pictures;
  const fault = (detail: string): ProblemError => (check ? failedCheck('encoder', detail) : failed(detail));
  if (!video) throw fault('no picture');
  const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
  if (width !== size.width || height !== size.height) throw fault(`${width} × ${height} pixels`);
  const { packetCount } = await video.computePacketStats();
  if (packetCount !== frames) throw fault(`${packetCount} of ${frames} frames`);
  // From the header: with uneven frames stored out of order, the index does not give the last one its own length.
  const length = ((await video.getDurationFromMetadata()) ?? 0) * 1000;
  if (Math.abs(length - durationMs) > LENGTH_TOLERANCE_MS) throw failed(`${Math.round(length)} ms long`);
  await check?.verify(video);
}

async function verifySound(audio: InputAudioTrack | null, sound: Sound | null, io: Io): Promise<void> {
  if (audio && !sound) throw failed('unwanted sound');
  if (!sound) return;
  const fault = (detail: string): ProblemError => (sound.check ? failedCheck('sound', detail) : failed(detail));
  if (!audio) throw fault('no sound');
  const soundMs = (await audio.computeDuration()) * 1000;
  if (Math.abs(soundMs - sound.endMs) > SOUND_TOLERANCE_MS) throw fault(`${Math.round(soundMs)} ms of sound`);
  await sound.check?.verify(audio, io);
  if (!sound.check?.heardNothing) return;
  // Only a known tone tells a silent source from a decoder that gives silence.
  await testSound(io).catch((error: unknown) => {
    if (error instanceof DeviceFault) throw error;
  });
}

/** Reopens an export, since an encoder can drop frames, or give blank ones or silence, without a word. */
export async function verifyClip(file: ReadableFile, expected: Expected, io: Io): Promise<void> {
  using input = openInput(file, [MP4]);
  await verifyPictures(await input.getPrimaryVideoTrack(), expected);
  await verifySound(await input.getPrimaryAudioTrack(), expected.sound, io);
}
