import type { Engine } from '@video-stamp/engine/client';
import { jpegSizeIn } from '@video-stamp/engine/jpegSize';
import { outputFormatOf, type MediaInfo, type OutputFormat, type SourceFile } from '@video-stamp/model';
import { disk } from '../files/disk';

/** Enough to schedule a file and to name its copy. Without `details`, width and height may be swapped. */
export type Survey = Pick<MediaInfo, 'kind' | 'width' | 'height'> & {
  source: SourceFile;
  format: OutputFormat;
  details?: MediaInfo;
};

/** Holds the metadata that most cameras put before a picture's size. */
const HEAD_BYTES = 256 * 1024;

export async function fullSurvey(source: SourceFile, engine: Engine): Promise<Survey> {
  const details = await engine.inspect(source);
  const { kind, width, height } = details;
  return { source, kind, width, height, format: outputFormatOf(details), details };
}

/** A JPEG's header spares a call to the engine, which may read the whole photo to inspect it. */
export async function quickSurvey(source: SourceFile, engine: Engine): Promise<Survey> {
  const { bytes, giveBack } = await disk.read(source.uri, 0, HEAD_BYTES);
  const size = jpegSizeIn(new Uint8Array(bytes));
  giveBack();
  return size ? { source, kind: 'image', ...size, format: 'jpg' } : fullSurvey(source, engine);
}
