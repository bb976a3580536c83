import { jobCapture, planVideo, ProblemError, turnSize, type Notice, type RenderJob } from '@video-stamp/model';
import { soundOf } from '../audio';
import { pace } from '../audio/sound';
import { openClip } from '../clip/openClip';
import type { Context, ReadableFile } from '../context';
import { prepareOverlays } from '../draw/overlays';
import { videoTags } from '../metadata/video';
import { pictureEditor } from './pictureEditor';
import { createEncoder } from './encode';
import { encodableSize } from './encoderCeiling';
import { describeClip } from './inspect';
import { createMp4 } from './mp4Output';
import { stampedFrames } from './stampedFrames';
import { verifyClip } from './verify';

export async function renderVideo(
  job: RenderJob,
  file: ReadableFile,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { io, signal, onProgress } = context;
  const [source] = job.sources;
  if (job.output.format !== 'mp4') throw new ProblemError('wrong-output-format', { format: job.output.format });

  using clip = await openClip(file, io);
  const { info, metadata } = await describeClip(clip, source, file);
  const capture = jobCapture(job, info.capture, Date.now());
  const overlays = await prepareOverlays(job, capture, clip.upright, context);
  const editPicture = await pictureEditor(clip, job.edit, io);
  const plan = planVideo(info, job.export);
  const stored = await encodableSize(turnSize(plan.size, clip.rotation), plan.bitrate);
  const size = turnSize(stored, clip.rotation);
  const scaled: Notice[] = size.width < plan.size.width ? [{ code: 'scaled-to-encoder', values: size }] : [];
  const otherTracks: Notice[] = (await clip.input.getVideoTracks()).length > 1 ? [{ code: 'other-video-tracks' }] : [];

  const encoder = createEncoder({ ...plan, size: stored });
  const sound = await soundOf(clip, io);
  const writeSoundUntil = sound && pace(sound);
  const target = await io.create(job.output.uri);
  const output = createMp4(target, videoTags(metadata, capture, { keepLocation: job.export.keepLocation, startMs: 0 }));
  output.addVideoTrack(encoder.source, { rotation: clip.rotation });
  if (sound) output.addAudioTrack(sound.source);

  let frames = 0;
  try {
    await output.start();
    for await (const frame of stampedFrames(clip, editPicture, overlays)) {
      signal.throwIfAborted();
      await encoder.add(frame.picture, frame);
      await writeSoundUntil?.(frame.end);
      frames++;
      onProgress(frame.end / plan.durationMs);
    }
    await writeSoundUntil?.(Infinity);
    await output.finalize();
  } catch (error) {
    await Promise.allSettled([sound?.writing.return(), output.cancel()]);
    throw error;
  }
  await target.close();

  const written = await io.open(job.output.uri);
  await verifyClip(written, { size, durationMs: plan.durationMs, frames, soundEndMs: sound?.endMs ?? null });
  const soundNotices = [...clip.soundNotices, ...(sound?.notices() ?? [])];
  return { bytes: written.size, notices: [...overlays.notices, ...soundNotices, ...scaled, ...otherTracks] };
}
