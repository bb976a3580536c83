import { areaOf, type Rect, type Size } from '@video-stamp/model';
import type { Drawing } from '../draw/drawing';
import type { GifPicture, Origin } from './picture';
import { blankRaster, inksOf, wholeOf } from './raster';
import { drawRow } from './Screen';
import { stamper } from './stamper';
import { standIn, type StandIns } from './standIns';
import { startIn, type Surveyed } from './surveyor';

/** An inset has the pixels of all its areas, one after another, in a single row. */
export const insetSize = (areas: Rect[]): Size => ({
  width: areas.reduce((sum, area) => sum + areaOf(area), 0),
  height: 1,
});

function originOf({ frame, isIntact, counts, bands, encode: encodeBands }: Surveyed, areas: Rect[]): Origin {
  const stride = frame.rect.width;
  /** Each row of each area, as its band has it, and its place in the inset. */
  const rows: { row: Uint8Array; place: number }[] = [];
  let place = 0;
  for (const area of areas) {
    const start = startIn(frame.rect, area);
    const { indices, from } = bands.find(({ to }) => to > start)!;
    for (let at = start - from, n = 0; n < area.height; n++, at += stride, place += area.width)
      rows.push({ row: indices.subarray(at, at + area.width), place });
  }
  const indices = new Uint8Array(place);
  for (const { row, place } of rows) indices.set(row, place);

  function encode(drawn: Uint8Array, colours: number, standIns?: StandIns): Uint8Array[] {
    if (standIns) for (const band of bands) standIn(band.indices, standIns);
    for (const { row, place } of rows) row.set(drawn.subarray(place, place + row.length));
    return encodeBands(colours, standIns);
  }
  return { frame, rect: wholeOf(insetSize(areas)), indices, isIntact, surround: { counts, encode } };
}

/** Plays some areas of the surveyed frames in turn, and lays drawings on them. No two areas may meet. */
export function insetPlayer(areas: Rect[]): (surveyed: Surveyed, drawings: Drawing[]) => GifPicture {
  const parts = areas.map((area) => ({ ground: blankRaster(area), stamp: stamper(area) }));
  const raster = blankRaster(insetSize(areas));
  return (surveyed, drawings) => {
    const origin = originOf(surveyed, areas);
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
