import type { Rect, Size } from '@video-stamp/model';
import type { Drawing } from '../draw/drawing';
import { reusedBytes, unpack, type Packed } from './codes';
import { decodeLzw } from './lzw';
import type { GifPicture, Origin } from './picture';
import { areaOf, blankRaster, inksOf, wholeOf } from './raster';
import { drawRow } from './Screen';
import { bandsOf, spliceLzw } from './splice';
import { stamper } from './stamper';
import type { Surveyed } from './Surveyor';
import { standIn, type StandIns } from './standIns';

/** An inset has the pixels of all its areas, one after another, in a single row. */
export const insetSize = (areas: Rect[]): Size => ({
  width: areas.reduce((sum, area) => sum + areaOf(area), 0),
  height: 1,
});

/** Decodes only the runs that cross the `areas`. */
function originOf({ frame, runs, counts, mayUse }: Surveyed, areas: Rect[], packed: Packed): Origin {
  const { x, y, width: stride } = frame.rect;
  const startOf = (area: Rect): number => (area.y - y) * stride + area.x - x;
  const endOf = (area: Rect): number => startOf(area) + (area.height - 1) * stride + area.width;
  const crossing = bandsOf(runs, ({ from, to }) => areas.some((area) => from < endOf(area) && to > startOf(area)));
  const bands = crossing.map((band) => ({
    ...band,
    indices: decodeLzw(packed, band.to - band.from, runs[band.first]!.span.start).indices,
  }));

  /** Each row of each area, as its band has it, and its place in the inset. */
  const rows: { row: Uint8Array; place: number }[] = [];
  let place = 0;
  for (const area of areas) {
    const { indices, from } = bands.find(({ to }) => to > startOf(area))!;
    for (let at = startOf(area) - from, n = 0; n < area.height; n++, at += stride, place += area.width)
      rows.push({ row: indices.subarray(at, at + area.width), place });
  }
  const indices = new Uint8Array(place);
  for (const { row, place } of rows) indices.set(row, place);

  function encode(drawn: Uint8Array, colours: number, standIns?: StandIns): Uint8Array[] {
    if (standIns) for (const band of bands) standIn(band.indices, standIns);
    for (const { row, place } of rows) row.set(drawn.subarray(place, place + row.length));
    return spliceLzw({ packed, runs, mayUse }, bands, colours, standIns);
  }
  return { frame, rect: wholeOf(insetSize(areas)), indices, isIntact: true, surround: { counts, encode } };
}

/** Plays some areas of the surveyed frames in turn, and lays drawings on them. No two areas may meet. */
export function insetPlayer(areas: Rect[]): (surveyed: Surveyed, drawings: Drawing[]) => GifPicture {
  const parts = areas.map((area) => ({ ground: blankRaster(area), stamp: stamper(area) }));
  const [raster, rooms] = [blankRaster(insetSize(areas)), [reusedBytes(), reusedBytes()]];
  let turn = 0;
  return (surveyed, drawings) => {
    // A frame is encoded only after the next has been played.
    const origin = originOf(surveyed, areas, unpack(surveyed.frame.data, rooms[turn++ % 2]));
    const inks = inksOf(origin.frame);
    let place = 0;
    for (const { ground, stamp } of parts) {
      drawRow(ground.pixels, 0, origin.indices.subarray(place, place + areaOf(ground)), inks);
      raster.pixels.set(stamp({ raster: ground, changed: wholeOf(ground) }, drawings).raster.pixels, place);
      place += areaOf(ground);
    }
    return { raster, changed: origin.rect, origin };
  };
}
