import { clamp, EMPTY_EDIT, ProblemError, shrinkToFit, type SourceMs } from '@video-stamp/model';
import { EncodedPacketSink } from 'mediabunny';
import type { FrameRequest, Picture } from '../../api';
import { asDamage } from '../../clip/input';
import type { Clip } from '../../clip/openClip';
import { SLIVER_S } from '../../clip/timeline';
import type { Io } from '../../context';
import { createCanvas } from '../../draw/canvas';
import { toPicture } from '../../draw/picture';
import { decodeClip, type Decoded } from '../decode';
import { paintPicture } from '../paintPicture';
import { pictureEditor, type PictureEditor } from '../pictureEditor';
import { toVideoFrame } from '../yuv/picture';

/** A decoder has worked about this far ahead, so a new one for a key frame that is nearer would gain nothing. */
const DECODED_AHEAD_MS = 250;

/** A place in a clip, with the decoder that reached it. Moving forward decodes only what lies between. */
export class FrameCursor {
  private frames: AsyncGenerator<Decoded> | undefined;
  private current: (Decoded & { drawn?: Picture }) | undefined;
  private editing: { key: string; editor: PictureEditor } | undefined;

  constructor(private readonly clip: Clip) {}

  async pictureAt({ atMs, slackMs, within, edit = EMPTY_EDIT }: FrameRequest, io: Io): Promise<Picture> {
    const { clip } = this;
    const wantedMs = clamp(atMs, 0, clip.durationMs) as SourceMs;
    const keyMs = slackMs ? await this.keyMsBefore(wantedMs) : wantedMs;
    const frame = await this.moveTo(wantedMs - keyMs <= (slackMs ?? 0) ? keyMs : wantedMs);
    const key = JSON.stringify(edit);
    if (this.editing?.key !== key) {
      this.editing = { key, editor: await pictureEditor(clip, edit, io) };
      frame.drawn = undefined;
    }
    const { editor } = this.editing;
    const size = shrinkToFit(editor.frame, within);
    if (frame.drawn?.width === size.width && frame.drawn.height === size.height) return frame.drawn;

    const canvas = createCanvas(size);
    const picture = toVideoFrame(await editor.edit(frame.sample));
    paintPicture(canvas, picture, editor.rotation, size);
    picture.close();
    return (frame.drawn = await toPicture(canvas.canvas, 'image/jpeg'));
  }

  close(): void {
    void this.frames?.return(undefined).catch(() => undefined);
    this.clip[Symbol.dispose]();
  }

  private async moveTo(atMs: SourceMs): Promise<Decoded & { drawn?: Picture }> {
    if (!this.frames || !(await this.isWorthGoingOn(atMs))) {
      await this.frames?.return(undefined);
      this.frames = decodeClip(this.clip, { start: atMs, end: this.clip.durationMs });
      this.current = undefined;
    }
    while (!this.current || (this.current.end <= atMs + SLIVER_S * 1000 && this.current.end < this.clip.durationMs)) {
      const next = await this.frames.next();
      if (next.done) throw new ProblemError('damaged-file');
      this.current = next.value;
    }
    return this.current;
  }

  private async isWorthGoingOn(atMs: SourceMs): Promise<boolean> {
    if (!this.current || atMs + SLIVER_S * 1000 < this.current.start) return false;
    return (await this.keyMsBefore(atMs)) <= this.current.end + DECODED_AHEAD_MS;
  }

  private async keyMsBefore(atMs: SourceMs): Promise<SourceMs> {
    const { track, segments } = this.clip.video;
    const { from, at } = segments.filter((segment) => segment.at * 1000 <= atMs).at(-1) ?? segments[0]!;
    const key = await new EncodedPacketSink(track)
      .getKeyPacket(from + atMs / 1000 - at, { metadataOnly: true })
      .catch((error: unknown) => Promise.reject(asDamage(error)));
    return ((at + Math.max(0, (key?.timestamp ?? from) - from)) * 1000) as SourceMs;
  }
}
