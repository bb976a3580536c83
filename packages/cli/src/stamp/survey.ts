import type { Engine } from '@video-stamp/engine/client';
import { outputFormatOf, type MediaInfo, type OutputFormat, type SourceFile } from '@video-stamp/model';
import { frameOf, segmentsOf, START_OF_IMAGE } from '../../../engine/src/image/jpeg/segments';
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

/** The engine reads a whole photo to inspect it, and again to render it. A JPEG's header spares the first. */
export async function quickSurvey(source: SourceFile, engine: Engine): Promise<Survey> {
  const { bytes, giveBack } = await disk.read(source.uri, 0, HEAD_BYTES);
  const head = new Uint8Array(bytes);
  giveBack();
  const frame = START_OF_IMAGE.every((byte, i) => head[i] === byte) && frameOf(segmentsOf(head));
  return frame ? { source, kind: 'image', ...frame.size, format: 'jpg' } : fullSurvey(source, engine);
}
