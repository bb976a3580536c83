import { EncodedPacketSink } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import type { Bytes, ReadableFile } from '../context';
import { lengthSizeOf } from '../h264/stream';
import { boxesIn, findBox, readBox, viewOf, type Box } from '../probe/boxes';
import { avchdClues } from './avchd';
import { fujifilmClues, nikonClues, sonyClues, thumbnailClues } from './cameraBoxes';
import type { CameraClues } from './cameraClues';
import { xmpDates, type XmpDates } from './videoXmp';

const MAX_BOX_BYTES = 128 * 1024;
const MAX_XMP_BYTES = 1024 * 1024;

/** The first four bytes of each UUID. */
const [CANON_UUID, XMP_UUID] = [0x85c0b687, 0xbe7acfcb];

/** Where Panasonic's newer cameras put the thumbnail, far into the box. */
const LATE_THUMBNAIL = 0x200080;

const skip = (box: Box | null, bytes: number): Box | null => box && { ...box, start: box.start + bytes };

async function findUuid(file: ReadableFile, id: number, parent?: Box): Promise<Box | null> {
  for await (const box of boxesIn(file, parent)) {
    const head = box.type === 'uuid' ? await readBox(file, box, 16) : null;
    if (head?.length === 16 && viewOf(head).getUint32(0) === id) return skip(box, 16);
  }
  return null;
}

/** What the camera wrote in its maker's own box of an MP4 or QuickTime file. */
export async function cameraCluesIn(file: ReadableFile): Promise<CameraClues> {
  const movie = await findBox(file, ['moov']);
  if (!movie) return {};
  const userData = await findBox(file, ['udta'], movie);
  const inside = async (parent: Box | null, ...path: string[]): Promise<Box | null> =>
    parent && findBox(file, path, parent);
  const panasonic = (await inside(userData, 'PANA')) ?? (await inside(userData, 'LEIC'));
  const places: [Box | null, (bytes: Bytes) => CameraClues][] = [
    [await inside(userData, 'CNTH'), thumbnailClues],
    [await inside(await findUuid(file, CANON_UUID, movie), 'CNTH'), thumbnailClues],
    [await inside(userData, 'NCDT', 'NCTG'), nikonClues],
    [await inside(userData, 'MVTG'), fujifilmClues],
    [panasonic, thumbnailClues],
    [skip(panasonic, LATE_THUMBNAIL), thumbnailClues],
    [await inside(skip(await findBox(file, ['meta']), 4), 'xml '), sonyClues],
  ];
  for (const [box, parse] of places) {
    if (!box || box.start >= Math.min(box.end, file.size)) continue;
    const clues = parse(await readBox(file, box, MAX_BOX_BYTES));
    if (clues.date) return clues;
  }
  return {};
}

/** QuickTime keeps XMP in the user data, and MP4 in a box of its own. */
export async function xmpDatesIn(file: ReadableFile): Promise<XmpDates> {
  const box = (await findBox(file, ['moov', 'udta', 'XMP_'])) ?? (await findUuid(file, XMP_UUID));
  return box ? xmpDates(await readBox(file, box, MAX_XMP_BYTES)) : { shot: [] };
}

/** Sound and reordered pictures start a little ahead of a key frame, and its date counts only whole seconds. */
const USUAL_LEAD_MS = 500;

/** What a camcorder wrote in front of the key frame that the clip starts from, and when the clip shows that frame. */
export async function keyFrameClues({ track, segments }: Clip['video']): Promise<CameraClues & { atMs: number }> {
  const [lengthSize, sink, { from, at }] = [await lengthSizeOf(track), new EncodedPacketSink(track), segments[0]!];
  if (lengthSize === null) return { atMs: 0 };
  const key = (await sink.getKeyPacket(from)) ?? (await sink.getFirstKeyPacket());
  if (!key) return { atMs: 0 };
  const atMs = Math.round((at + key.timestamp - from) * 1000);
  return { ...avchdClues(key.data, lengthSize), atMs: atMs > 0 && atMs < USUAL_LEAD_MS ? 0 : atMs };
}
