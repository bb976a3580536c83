import { clamp, ProblemError, shrinkToFit, turnMatrix, type SourceMs } from '@video-stamp/model';
import type { FrameRequest, Picture } from '../api';
import { openClip } from '../clip/openClip';
import type { Context, ReadableFile } from '../context';
import { createCanvas } from '../draw/canvas';
import { toPicture } from '../draw/picture';
import { decodeClip } from './decode';
import { PictureReader } from './pictureReader';
import { toVideoFrame } from './yuv/picture';

export async function videoFrame(
  { atMs, within }: FrameRequest,
  file: ReadableFile,
  { io }: Context,
): Promise<Picture> {
  using clip = await openClip(file, io);
  const reader = await PictureReader.open(clip);
  const size = shrinkToFit(clip.upright, within);

  for await (const { sample } of decodeClip(clip, clamp(atMs, 0, clip.durationMs) as SourceMs)) {
    const picture = await reader.read(sample);
    const canvas = createCanvas(size);
    const frame = toVideoFrame(picture);
    canvas.transform(...turnMatrix(picture, clip.rotation, size));
    canvas.drawImage(frame, 0, 0);
    frame.close();
    return toPicture(canvas.canvas, 'image/jpeg');
  }
  throw new ProblemError('damaged-file');
}
