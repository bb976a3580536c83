import { captureAt, jobCapture, planVideo, stretchOf, type Notice, type RenderJob } from '@video-stamp/model';
import { soundOf } from '../audio';
import { openClip } from '../clip/openClip';
import { Splicer } from '../clip/Splicer';
import type { Context, ReadableFile } from '../context';
import { Ladder } from '../device/ladder';
import { prepareOverlays } from '../draw/overlays';
import { videoTags } from '../metadata/video';
import { copyPictures } from './copyPictures';
import { decodeClip } from './decode';
import { encodePictures } from './encodePictures';
import { describeClip } from './inspect';
import { keptBitrate } from './keptBitrate';
import { pictureEditor } from './pictureEditor';
import { renderStill } from './renderStill';
import { startEarly } from './startEarly';
import { writeMp4 } from './writeMp4';

type Result = { bytes: number; notices: Notice[] };

export function renderVideo(job: RenderJob, file: ReadableFile, context: Context): Promise<Result> {
  const ladder = new Ladder(job, context);
  return ladder.climb(() => attempt(job, file, ladder, context));
}

async function attempt(job: RenderJob, file: ReadableFile, ladder: Ladder, context: Context): Promise<Result> {
  const { io } = context;
  const { edit } = job;
  using clip = await openClip(file, io);
  if (job.output.format !== 'mp4') return await renderStill(job, clip, file, ladder.reading, context);

  const { info, metadata } = await describeClip(clip, job.sources[0], file);
  const plan = planVideo(info, job.export, edit, await keptBitrate(clip, stretchOf(info, edit)));
  const { stretch, durationMs } = plan;
  const capture = jobCapture(job, info.capture, Date.now());
  const copier = new Splicer(job.sources[0].uri, file);
  const copied = plan.keepsPixels ? await copyPictures(clip, plan, edit.rotation, copier) : null;
  const splicer = copied ? copier : undefined;
  // A decoder takes about as long to give its first picture as all the rest takes to get ready.
  using decoded = copied ? null : startEarly(decodeClip(clip, stretch, ladder.reading.softwareDecoder));
  const editor = await pictureEditor(clip, edit, io, ladder.reading.pixels);
  const overlays = await prepareOverlays(job, { capture, location: info.location }, editor.frame, context, {
    firstShown: stretch.start,
  });
  const pictures = copied ?? (await encodePictures(decoded!, clip.frameRate, plan, editor, overlays, ladder));
  const sound = await soundOf(clip, plan, io, splicer);
  const tags = videoTags(metadata, captureAt(capture, stretch.start, stretch.speed), job.export);
  const { bytes, notices } = await writeMp4({ pictures, sound, tags, durationMs, splicer }, job.output.uri, context);

  const hasOtherTracks = (await clip.input.getVideoTracks()).length > 1;
  return {
    bytes,
    notices: [
      ...overlays.notices,
      ...(edit.audioMode === 'keep' ? clip.soundNotices : []),
      ...(plan.sound.kind === 'none' ? plan.sound.notices : []),
      ...notices,
      ...(hasOtherTracks ? [{ code: 'other-video-tracks' } as const] : []),
    ],
  };
}
