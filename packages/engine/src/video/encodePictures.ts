import { frameThinner, timeFrames, toOutputMs, turnSize, type OutputMs, type VideoPlan } from '@video-stamp/model';
import type { Ladder } from '../device/ladder';
import type { Overlays } from '../draw/overlays';
import { PictureCheck } from './check/PictureCheck';
import type { Decoded } from './decode';
import { createEncoder } from './encode';
import type { PictureEditor } from './pictureEditor';
import type { Pictures } from './writeMp4';

/** Edits and encodes each picture. */
export async function encodePictures(
  pictures: AsyncIterable<Decoded>,
  sourceRate: number,
  plan: VideoPlan,
  editor: PictureEditor,
  overlays: Overlays,
  ladder: Ladder,
): Promise<Pictures> {
  const { stretch, durationMs, keyIntervalMs } = plan;
  const { rotation } = editor;
  const settings = await ladder.encoderSettings(plan, rotation);
  const size = turnSize(settings.size, rotation);
  const check = new PictureCheck(settings.size, durationMs, ladder.reading, keyIntervalMs);
  const encoder = createEncoder({ ...settings, keyIntervalMs }, (packet, metadata) => check.hear(packet, metadata));

  async function* write(): AsyncGenerator<OutputMs> {
    const thin = frameThinner(sourceRate, stretch);
    for await (const decoded of pictures) {
      const shown = thin(decoded);
      if (!shown) continue;
      for (const frame of timeFrames(shown, stretch, overlays.nextTickAfter)) {
        const [start, end] = [toOutputMs(frame.start, stretch), toOutputMs(frame.end, stretch)];
        // A repeated picture is read again, since the last stamp was blended into it.
        const picture = await editor.edit(decoded.sample, overlays.drawingsAt(frame.clockAt));
        const needsKey = await check.see(picture, start, end);
        await encoder.add(picture, { start, end }, needsKey ? { keyFrame: true } : undefined);
        yield end;
      }
    }
  }
  const notices: Pictures['notices'] =
    size.width < plan.size.width ? [{ code: 'scaled-to-encoder', values: size }] : [];
  return { source: encoder.source, size, rotation, writing: write(), notices, check, guard: encoder.guard };
}
