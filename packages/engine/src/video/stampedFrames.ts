import { frameThinner, timeFrames, type SourceMs, type Span } from '@video-stamp/model';
import type { Clip } from '../clip/openClip';
import type { Overlays } from '../draw/overlays';
import { decodeClip } from './decode';
import type { EditPicture } from './pictureEditor';
import type { YuvPicture } from './yuv/picture';

/** The export's frames, ready to encode. Each picture is overwritten by the next. */
export async function* stampedFrames(
  clip: Clip,
  editPicture: EditPicture,
  overlays: Overlays,
): AsyncGenerator<Span & { picture: YuvPicture }> {
  const thin = frameThinner(clip.frameRate, clip.durationMs);
  for await (const decoded of decodeClip(clip, 0 as SourceMs)) {
    const shown = thin(decoded);
    if (!shown) continue;
    for (const { start, end, clockAt } of timeFrames(shown, shown.end === clip.durationMs, overlays.nextTickAfter)) {
      // A repeated picture is read again, since the last stamp was blended into it.
      yield { picture: await editPicture(decoded.sample, overlays.drawingsAt(clockAt)), start, end };
    }
  }
}
