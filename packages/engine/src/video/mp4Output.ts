import { Mp4OutputFormat, Output, type Target } from 'mediabunny';
import type { videoTags } from '../metadata/video';

/** An MP4 that is written as it is made. Its index goes last, so that memory does not grow with its length. */
export function createMp4(target: Target, { tags, metadataFormat }: ReturnType<typeof videoTags>): Output {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false, metadataFormat }), target });
  output.setMetadataTags(tags);
  return output;
}
