import type { EngineCalls } from './api';
import { inspectSound } from './audio/soundFile';
import type { Context, ReadableFile } from './context';
import { designPicture, markSprites } from './draw/mark/sprites';
import { toPicture } from './draw/picture';
import { loadStampFonts, stampSprite } from './draw/stampSprite';
import { inspectGif } from './gif/open';
import { gifFrame } from './gif/preview';
import { renderGif } from './gif/render';
import { inspectImage, renderImage } from './image';
import { imageFrame, keptFrame } from './image/preview';
import { withBlockCache } from './probe/cachedFile';
import { sniff } from './probe/sniff';
import { selfTest } from './selfTest';
import { sha256 } from './sha256';
import { renderSlideshow } from './slideshow/render';
import { frameSpan } from './video/frameSpan';
import { inspectVideo } from './video/inspect';
import { videoFrame, withoutPreview } from './video/preview';
import { renderVideo } from './video/render';

const KINDS = {
  gif: { inspect: inspectGif, frame: gifFrame, render: renderGif },
  image: { inspect: inspectImage, frame: imageFrame, render: renderImage },
  video: { inspect: inspectVideo, frame: videoFrame, render: renderVideo },
};

async function open(
  uri: string,
  { io }: Context,
): Promise<{ file: ReadableFile; kind: (typeof KINDS)[keyof typeof KINDS] }> {
  const file = withBlockCache(await io.open(uri));
  return { file, kind: KINDS[await sniff(file)] };
}

type Calls = {
  [Name in keyof EngineCalls]: (
    request: EngineCalls[Name]['request'],
    context: Context,
  ) => Promise<EngineCalls[Name]['result']>;
};

export const calls: Calls = {
  async inspect(source, context) {
    const { file, kind } = await open(source.uri, context);
    return kind.inspect(source, file, context);
  },

  inspectSound,

  async frame(request, context) {
    const file = withBlockCache(await context.io.open(request.uri));
    return keptFrame(request, file, context) ?? KINDS[await sniff(file)].frame(request, file, context);
  },

  frameSpan: async (request, context) => frameSpan(request, (await open(request.uri, context)).file, context),

  async sprite(request, { io }) {
    await loadStampFonts(request.style, request.lines, io);
    const { draw, bleed } = stampSprite(request);
    return { ...(await toPicture(draw(), 'image/png')), bleed };
  },

  mark: markSprites,
  design: designPicture,
  sha256,
  userAgent: () => Promise.resolve(navigator.userAgent),
  selfTest,

  async render(job, context) {
    try {
      const result = await withoutPreview(async () => {
        if (job.slideshow) return renderSlideshow(job, job.slideshow, context);
        const { file, kind } = await open(job.sources[0].uri, context);
        return kind.render(job, file, context);
      });
      context.signal.throwIfAborted();
      return { ...result, outputUri: job.output.uri };
    } catch (error) {
      await context.io.remove(job.output.uri);
      throw error;
    }
  },
};
