import type { EditSpec } from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import type { Io } from '../context';
import type { Drawing } from '../draw/drawing';
import { backdropsOf } from '../draw/mark';
import { Blender } from './blender';
import { PictureReader } from './pictureReader';
import type { YuvPicture } from './yuv/picture';

/** Makes a decoded sample into the picture that an edit shows. Each picture is overwritten by the next. */
export type EditPicture = (sample: VideoSample, drawings?: Drawing[]) => Promise<YuvPicture>;

/** The one place where an edit changes a clip's pixels, for previews and exports. */
export async function pictureEditor(clip: Clip, edit: EditSpec, io: Io): Promise<EditPicture> {
  const reader = await PictureReader.open(clip);
  const blender = new Blender(clip.upright, clip.rotation);
  const blurs = await backdropsOf(edit, clip.upright, io);
  return async (sample, drawings = []) => {
    const picture = await reader.read(sample);
    for (const blur of blurs) blender.blur(picture, blur);
    for (const drawing of drawings) blender.draw(picture, drawing);
    return picture;
  };
}
