import { frameThinner, timeFrames, type SourceMs, type Span } from '@video-stamp/model';
import type { Clip } from '../clip/openClip';
import type { Overlays } from '../draw/overlays';
import { createBlender } from './blender';
import { decodeClip } from './decode';
import { PictureReader } from './pictureReader';
import type { YuvPicture } from './yuv/picture';

/** The export's frames, ready to encode. Each picture is overwritten by the next. */
export async function* stampedFrames(clip: Clip, overlays: Overlays): AsyncGenerator<Span & { picture: YuvPicture }> {
  const reader = await PictureReader.open(clip);
  const blend = createBlender(clip.upright, clip.rotation);
  const thin = frameThinner(clip.frameRate, clip.durationMs);
  for await (const decoded of decodeClip(clip, 0 as SourceMs)) {
    const shown = thin(decoded);
    if (!shown) continue;
    for (const { start, end, clockAt } of timeFrames(shown, shown.end === clip.durationMs, overlays.nextTickAfter)) {
      // A repeated picture is read again, since the last stamp was blended into it.
      const picture = await reader.read(decoded.sample);
      blend(picture, overlays.drawingsAt(clockAt));
      yield { picture, start, end };
    }
  }
}
