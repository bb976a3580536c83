import { Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk, type Target } from 'mediabunny';
import type { WritableFile } from '../context';
import type { videoTags } from '../metadata/video';

const CHUNK_BYTES = 1024 * 1024;

export function streamTo(file: WritableFile): Target {
  const stream = new WritableStream<StreamTargetChunk>(
    { write: ({ position, data }) => file.write(position, data) },
    // The encoder goes on while a few chunks cross the bridge.
    { highWaterMark: 4 },
  );
  return new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES });
}

/** An MP4 that is written as it is made. Its index goes last, so that memory does not grow with its length. */
export function createMp4(target: Target, { tags, metadataFormat }: ReturnType<typeof videoTags>): Output {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false, metadataFormat }), target });
  output.setMetadataTags(tags);
  return output;
}
