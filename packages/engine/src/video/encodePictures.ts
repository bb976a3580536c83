import { frameThinner, timeFrames, toOutputMs, turnSize, type OutputMs, type VideoPlan } from '@video-stamp/model';
import type { Clip } from '../clip/openClip';
import type { Overlays } from '../draw/overlays';
import { decodeClip } from './decode';
import { createEncoder } from './encode';
import { encodableSize } from './encoderCeiling';
import type { PictureEditor } from './pictureEditor';
import type { Pictures } from './writeMp4';

/** Decodes, edits and encodes each picture. */
export async function encodePictures(
  clip: Clip,
  plan: VideoPlan,
  editor: PictureEditor,
  overlays: Overlays,
): Promise<Pictures> {
  const { stretch } = plan;
  const { rotation } = editor;
  const stored = await encodableSize(turnSize(plan.size, rotation), plan.bitrate);
  const size = turnSize(stored, rotation);
  const encoder = createEncoder({ ...plan, size: stored });

  async function* write(): AsyncGenerator<OutputMs> {
    const thin = frameThinner(clip.frameRate, stretch);
    for await (const decoded of decodeClip(clip, stretch)) {
      const shown = thin(decoded);
      if (!shown) continue;
      for (const frame of timeFrames(shown, stretch, overlays.nextTickAfter)) {
        const [start, end] = [toOutputMs(frame.start, stretch), toOutputMs(frame.end, stretch)];
        // A repeated picture is read again, since the last stamp was blended into it.
        await encoder.add(await editor.edit(decoded.sample, overlays.drawingsAt(frame.clockAt)), { start, end });
        yield end;
      }
    }
  }
  const notices: Pictures['notices'] =
    size.width < plan.size.width ? [{ code: 'scaled-to-encoder', values: size }] : [];
  return { source: encoder.source, size, rotation, writing: write(), notices };
}
