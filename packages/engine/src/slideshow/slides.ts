import {
  toProblem,
  type ImageInfo,
  type JobSource,
  type ProblemCode,
  type Size,
  type SlideLook,
} from '@video-stamp/model';
import type { Io } from '../context';
import { openPhoto, type Photo } from '../image/photo';
import type { Scene } from '../image/strips';
import { withBlockCache } from '../probe/cachedFile';
import { slideScene } from './slideScene';

export type Slide = { source: JobSource; durationMs: number };

export type DecodedSlide = Slide & { scene: Scene & Disposable; info: ImageInfo };

/** The fault lies with one photo, so the others can still be shown. */
export class UnreadableSlide extends Error {
  constructor(readonly slide: Slide) {
    super(slide.source.name);
  }
}

const FAULTS_OF_THE_FILE: ProblemCode[] = [
  'empty-file',
  'not-media',
  'damaged-file',
  'unsupported-format',
  'photo-too-large',
  'source-missing',
];

/** Without `ImageDecoder`, a 12 MP photo is decoded whole before it is scaled, which takes 100 MB for a moment. */
const AT_ONCE = typeof ImageDecoder === 'undefined' ? 1 : 2;

async function reading<Result>(slide: Slide, io: Io, use: (photo: Photo) => Promise<Result>): Promise<Result> {
  try {
    return await use(await openPhoto(slide.source, withBlockCache(await io.open(slide.source.uri))));
  } catch (error) {
    throw FAULTS_OF_THE_FILE.includes(toProblem(error).code) ? new UnreadableSlide(slide) : error;
  }
}

/** Looks through the file without decoding it. */
export const opens = (slide: Slide, io: Io): Promise<boolean> =>
  reading(slide, io, () => Promise.resolve(true)).catch((error: Error) =>
    error instanceof UnreadableSlide ? false : Promise.reject(error),
  );

/** The slides in order, with the next few decoding meanwhile. A scene is freed when the next is asked for. */
export async function* decodeSlides(
  slides: readonly Slide[],
  look: SlideLook,
  size: Size,
  io: Io,
): AsyncGenerator<DecodedSlide> {
  const decode = (slide: Slide): Promise<DecodedSlide> => {
    const decoding = reading(slide, io, async (photo) => ({
      ...slide,
      scene: await slideScene(photo, look, size, io, 'sharp'),
      info: photo.info,
    }));
    // Its failure is heard when its turn comes.
    decoding.catch(() => undefined);
    return decoding;
  };
  const ahead = slides.slice(0, AT_ONCE).map(decode);
  try {
    for (let next = AT_ONCE; ahead.length > 0; next++) {
      const slide = await ahead.shift()!;
      using _ = slide.scene;
      if (next < slides.length) ahead.push(decode(slides[next]!));
      yield slide;
    }
  } finally {
    for (const decoding of ahead)
      void decoding.then(
        ({ scene }) => scene[Symbol.dispose](),
        () => undefined,
      );
  }
}
