import type { FrameRequest, Picture } from '../../api';
import { openClip } from '../../clip/openClip';
import type { Context, ReadableFile } from '../../context';
import { FrameCursor } from './FrameCursor';
import { LentFile } from './LentFile';

type Preview = { uri: string; file: LentFile; cursor?: FrameCursor };

const IDLE_MS = 3000;

/** The last call's clip, while no call is using it. */
let kept: Preview | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let runningExports = 0;

function take(): Preview | undefined {
  const preview = kept;
  kept = undefined;
  clearTimeout(idleTimer);
  return preview;
}

function close(preview: Preview | undefined): void {
  preview?.cursor?.close();
  preview?.file.close();
}

function keep(preview: Preview): void {
  close(take());
  kept = preview;
  idleTimer = setTimeout(() => close(take()), IDLE_MS);
}

/** No decoder is kept between frames while `runExport` runs: a phone has only a few. */
export function withoutPreview<Result>(runExport: () => Promise<Result>): Promise<Result> {
  close(take());
  runningExports++;
  return runExport().finally(() => runningExports--);
}

export async function videoFrame(request: FrameRequest, file: ReadableFile, { io, signal }: Context): Promise<Picture> {
  const { uri } = request;
  if (kept?.uri !== uri || kept.file.size !== file.size) close(take());
  const preview = take() ?? { uri, file: new LentFile(file.size) };
  try {
    const picture = await preview.file.during(file, async () => {
      preview.cursor ??= new FrameCursor(await openClip(preview.file, io));
      return preview.cursor.pictureAt(request, io);
    });
    // An abort ends the loan at once, so a read may have been refused.
    signal.throwIfAborted();
    if (runningExports === 0) keep(preview);
    else close(preview);
    return picture;
  } catch (error) {
    close(preview);
    throw error;
  }
}
