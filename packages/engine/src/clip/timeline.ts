import { EncodedPacketSink, IsobmffInputFormat, type InputTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { readEditList, type Segment } from './editList';

/** A track, and the parts of it that are shown, in order. */
export type Placed<Track extends InputTrack> = { track: Track; segments: Segment[] };

export const endOf = ({ segments }: Placed<InputTrack>): number =>
  segments.reduce((end, { from, to, at }) => Math.max(end, at + to - from), 0);

/** Times are rounded, by a movie's coarse clock or to the millisecond. That must not let in a frame that was cut away. */
export const SLIVER_S = 0.002;

/** The parts of a track that are shown from `start` to `end` seconds of the clip, with `start` as their time 0. */
export const within = <Track extends InputTrack>(
  { track, segments }: Placed<Track>,
  start: number,
  end: number,
): Placed<Track> => ({
  track,
  segments: segments
    .map(({ from, to, at }) => ({
      from: from + Math.max(0, start - at),
      to: Math.min(to, from + end - at),
      at: Math.max(0, at - start),
    }))
    .filter(({ from, to }) => to > from),
});

const USUAL_FRAME_S = 1 / 30;

/** A recording from a browser gives its last frame no length. That frame is still shown. */
async function trackEnd(track: InputTrack): Promise<number> {
  const last = await new EncodedPacketSink(track).getPacket(Infinity, { metadataOnly: true });
  return last ? last.timestamp + (last.duration || USUAL_FRAME_S) : 0;
}

/** `origin` is the timestamp at which the clip starts; a transport stream's is far from 0. */
export async function placeTrack<Track extends InputTrack>(
  track: Track,
  file: ReadableFile,
  origin: number,
): Promise<Placed<Track>> {
  const edits = (await track.input.getFormat()) instanceof IsobmffInputFormat ? await readEditList(file, track) : [];
  const end = await trackEnd(track);
  const shown = edits.length > 0 ? edits : [{ from: origin, to: end, at: origin }];
  const segments = shown.map(({ from, to, at }) => ({ from, to: Math.min(to, end), at: at - origin }));
  return { track, segments: segments.filter(({ from, to }) => to > from) };
}
