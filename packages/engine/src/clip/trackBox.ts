import type { InputTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { boxesIn, findBox, readBox, type Box } from '../probe/boxes';

async function handlerOf(file: ReadableFile, track: Box): Promise<string | null> {
  const handler = await findBox(file, ['mdia', 'hdlr'], track);
  return handler && String.fromCharCode(...(await readBox(file, handler, 12)).subarray(8));
}

/** A track's own box in an MP4 or QuickTime file, and the movie's. Null if the file is fragmented. */
export async function findTrackBox(file: ReadableFile, track: InputTrack): Promise<{ movie: Box; own: Box } | null> {
  const movie = await findBox(file, ['moov']);
  // A fragmented file's boxes are written before its length is known, and do not list its samples.
  if (!movie || (await findBox(file, ['mvex'], movie))) return null;
  // Mediabunny does not tell a track's id in the file, only its place among the tracks of its type.
  let number = 0;
  for await (const own of boxesIn(file, movie)) {
    const isOfType = own.type === 'trak' && (await handlerOf(file, own)) === (track.isVideoTrack() ? 'vide' : 'soun');
    if (isOfType && ++number === track.number) return { movie, own };
  }
  return null;
}
