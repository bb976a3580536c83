import {
  addRotations,
  framedSize,
  regionRect,
  toEvenSize,
  turnBack,
  turnRegion,
  type DevicePaths,
  type EditSpec,
  type Rotation,
  type Size,
} from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import type { Io } from '../context';
import type { Drawing } from '../draw/drawing';
import { blursOf } from '../draw/blurs';
import { Blender } from './blender';
import { blankGuard } from './check/blankGuard';
import { PictureReader } from './pictureReader';
import { cropInPlace } from './yuv/crop';
import type { YuvPicture } from './yuv/picture';

export type PictureEditor = {
  /** The edited picture as it is shown, before any scaling. Drawings are made for a frame of this size. */
  frame: Size;
  /** What sets an edited picture upright. Its pixels are never turned. */
  rotation: Rotation;
  /** Each picture is overwritten by the next. */
  edit(sample: VideoSample, drawings?: Drawing[]): Promise<YuvPicture>;
};

/** The one place where an edit changes a clip's pixels, for previews and exports. An export says how to read them. */
export async function pictureEditor(
  clip: Clip,
  edit: EditSpec,
  io: Io,
  pixels?: DevicePaths['pixels'],
): Promise<PictureEditor> {
  const frame = framedSize(clip.upright, edit, 2);
  const rotation = addRotations(clip.rotation, edit.rotation);
  const kept = edit.crop && regionRect(turnRegion(edit.crop, turnBack(rotation)), toEvenSize(clip.stored), 2);
  const reader = await PictureReader.open(clip, pixels);
  const guard = pixels && blankGuard(clip.video.track, pixels);
  const blender = new Blender(frame, rotation);
  const blurs = await blursOf(edit, frame, io);
  return {
    frame,
    rotation,
    async edit(sample, drawings = []) {
      const whole = await reader.read(sample);
      await guard?.(sample, whole);
      const picture = kept ? cropInPlace(whole, kept) : whole;
      for (const blur of blurs) blender.blur(picture, blur);
      for (const drawing of drawings) blender.draw(picture, drawing);
      return picture;
    },
  };
}
