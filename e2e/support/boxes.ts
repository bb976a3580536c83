import { readFileSync, writeFileSync } from 'node:fs';

// These change the first track of an MP4 from ffmpeg, whose index comes last and has version 0 boxes.

/** Sets the four numbers that turn and mirror the picture. */
export function setMatrix(file: string, [a, b, c, d]: number[]) {
  const bytes = readFileSync(file);
  const at = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
  [a, b, 0, c, d].forEach((value, i) => bytes.writeInt32BE(value * 0x10000, at + 4 * i));
  writeFileSync(file, bytes);
  return file;
}

/** Makes every track show only these `[from, to]` seconds of what it showed, one after another. */
export function setEditList(file: string, parts: number[][]) {
  let bytes = readFileSync(file);
  const movie = bytes.lastIndexOf('moov');
  for (let at = bytes.indexOf('elst', movie); at !== -1; at = bytes.indexOf('elst', at + 4)) {
    const timescale = bytes.readUInt32BE(bytes.indexOf('mdhd', at) + 16);
    const start = bytes.readInt32BE(at + 16);
    const numbers = [
      parts.length,
      ...parts.flatMap(([from, to]) => [(to - from) * 1000, start + from * timescale, 0x10000]),
    ];
    const list = Buffer.alloc(4 * numbers.length);
    numbers.forEach((value, i) => list.writeInt32BE(Math.round(value), 4 * i));
    for (const type of [movie, bytes.lastIndexOf('trak', at), bytes.lastIndexOf('edts', at), at]) {
      bytes.writeUInt32BE(bytes.readUInt32BE(type - 4) + list.length - 16, type - 4);
    }
    bytes = Buffer.concat([bytes.subarray(0, at + 8), list, bytes.subarray(at + 24)]);
  }
  writeFileSync(file, bytes);
  return file;
}
