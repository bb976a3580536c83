import { ProblemError } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { loadFillIn } from '../../loadFillIn';
import { concat, u16, utf8 } from '../../metadata/bytes';
import type { ImageWriter } from '../format';
import { END_OF_IMAGE, MARKER, MAX_SIDE, segmentsOf, START_OF_IMAGE, type Segment } from './segments';
import { jpegSizeIn } from './sizeIn';

/** The side of a 4:2:0 picture's coding unit. */
const UNIT = 16;

export const segment = (marker: number, body: Bytes): Bytes =>
  concat(Uint8Array.of(0xff, marker), u16(2 + body.length), body);

/** EXIF must come first, in the place of the JFIF header. */
export const startWithExif = (exif: Bytes): Bytes =>
  concat(START_OF_IMAGE, segment(MARKER.app1, concat(utf8('Exif\0\0'), exif)));

function withExif(segments: Segment[], exif: Bytes): Bytes[] {
  const dropped: number[] = [MARKER.app0, MARKER.app1, MARKER.end];
  const kept = segments.filter(({ marker }) => !dropped.includes(marker)).map(({ whole }) => whole);
  return [startWithExif(exif), ...kept];
}

/** Each strip is coded alone, with the same tables. That is just what lies between a JPEG's restart markers. */
const encodeStrips: ImageWriter['encodeStrips'] = async function* (strips, { size, exif, jpegQuality }, io) {
  if (Math.max(size.width, size.height) > MAX_SIDE) throw new ProblemError('too-long-for-jpeg', { side: MAX_SIDE });
  const encode = await (await loadFillIn('jpegEncoder', io)).createJpegEncoder(jpegQuality);
  let index = 0;
  for await (const { rows, samples } of strips) {
    const segments = [...segmentsOf(encode(samples, { width: size.width, height: rows }))];
    const find = (wanted: number): Segment => segments.find(({ marker }) => marker === wanted)!;
    const scan = find(MARKER.scan);
    if (index === 0) {
      find(MARKER.baselineFrame).body.set(u16(size.height), 1);
      const units = Math.ceil(size.width / UNIT) * Math.ceil(rows / UNIT);
      const tables = withExif(segments.slice(0, segments.indexOf(scan)), exif);
      yield concat(...tables, segment(MARKER.restartInterval, u16(units)), scan.whole);
    } else {
      yield concat(Uint8Array.of(0xff, MARKER.firstRestart + ((index - 1) % 8)), scan.coded);
    }
    index++;
  }
  yield END_OF_IMAGE.slice();
};

export const jpegWriter: ImageWriter = {
  keepsTransparency: false,
  withExif: (encoded, exif) => concat(...withExif([...segmentsOf(encoded)], exif), END_OF_IMAGE),
  encodeStrips,
  sizeIn: jpegSizeIn,
};
