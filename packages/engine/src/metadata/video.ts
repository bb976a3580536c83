import { videoTime, videoTimeFields, type CaptureTime, type SourceFile, type VideoClues } from '@video-stamp/model';
import { MatroskaInputFormat, type Input, type MetadataTags } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import type { ReadableFile } from '../context';
import { viewOf } from '../probe/boxes';
import { textOf, utf8 } from './bytes';
import { fieldText, type FileMetadata } from './fileMetadata';
import { keysBox } from './keysBox';
import { cameraCluesIn, keyFrameClues, xmpDatesIn } from './videoCamera';
import { parseIso6709, parseLoci, toIso6709 } from './videoLocation';
import { makeFromTraces } from './videoMaker';

export type { FileMetadata } from './fileMetadata';

const KEY = {
  date: 'com.apple.quicktime.creationdate',
  make: 'com.apple.quicktime.make',
  model: 'com.apple.quicktime.model',
  location: 'com.apple.quicktime.location.ISO6709',
  note: 'app.videostamp.capture',
};

type RawTags = NonNullable<MetadataTags['raw']>;

/** The text of the first of these tags that the file has. Matroska writes their names in capitals. */
function textIn(raw: RawTags, ...names: string[]): string | undefined {
  return names
    .map((name) => raw[name] ?? raw[name.toUpperCase()])
    .map((value) => (value instanceof Uint8Array ? textOf(value) : value))
    .map((value) => (typeof value === 'string' ? fieldText(value) : undefined))
    .find(Boolean);
}

const PACKETS_FOR_A_RATE = 120;

async function ratesOf(raw: RawTags, input: Input): Promise<VideoClues['rates']> {
  const value = raw['com.android.capture.fps'];
  // Android writes a 32-bit float, which ffmpeg copies as text.
  const shot = value instanceof Uint8Array && value.length === 4 ? viewOf(value).getFloat32(0) : Number(value);
  const track = shot > 0 ? await input.getPrimaryVideoTrack() : null;
  if (!track) return undefined;
  return { shot, played: (await track.computePacketStats(PACKETS_FOR_A_RATE)).averagePacketRate };
}

export async function readVideoMetadata(
  source: SourceFile,
  file: ReadableFile,
  { input, video, durationMs, skippedMs }: Clip,
): Promise<FileMetadata> {
  const { raw = {}, creationTime } = await input.getMetadataTags();
  const names = Object.keys(raw);
  const [camera, xmp, keyFrame] = [await cameraCluesIn(file), await xmpDatesIn(file), await keyFrameClues(video)];
  // Matroska's date is when the file was muxed, whichever camera its tags name.
  const isMuxingDate = (await input.getFormat()) instanceof MatroskaInputFormat;
  const make =
    textIn(raw, KEY.make, 'com.android.manufacturer', '©mak', 'make') ??
    camera.make ??
    keyFrame.make ??
    (await makeFromTraces(file, names));
  const clues: VideoClues = {
    dates: [
      textIn(raw, KEY.date),
      textIn(raw, 'date'),
      ...xmp.shot,
      camera.date,
      textIn(raw, '©day'),
      textIn(raw, 'date_recorded'),
    ],
    keyFrame,
    editorDate: xmp.created,
    skippedMs,
    note: textIn(raw, KEY.note),
    headerMs: creationTime?.getTime(),
    utcOffset: isMuxingDate ? undefined : textIn(raw, 'com.samsung.android.utc_offset'),
    isAndroid: names.some((name) => /^com\.android\./i.test(name)),
    rates: await ratesOf(raw, input),
    make: isMuxingDate ? undefined : make,
    durationMs,
  };
  const location =
    parseIso6709(textIn(raw, KEY.location, '©xyz', 'location')) ??
    (raw.loci instanceof Uint8Array ? parseLoci(raw.loci) : null);
  const model = textIn(raw, KEY.model, 'com.android.model', '©mod', '©mdl', 'model') ?? camera.model;
  return { capture: videoTime(clues, source), location, make, model };
}

/**
 * The tags of an export. Give `metadataFormat` to `Mp4OutputFormat`, and `tags`
 * to `output.setMetadataTags` before the output starts.
 */
export function videoTags(
  { location, make, model }: FileMetadata,
  capture: CaptureTime | null,
  { keepLocation }: { keepLocation: boolean },
): { tags: MetadataTags; metadataFormat: 'udta' } {
  const { headerMs, date, note } = videoTimeFields(capture);
  const place = keepLocation && location ? location : undefined;
  const keys = {
    [KEY.date]: date,
    [KEY.make]: make,
    [KEY.model]: model,
    [KEY.location]: place && toIso6709(place),
    [KEY.note]: note,
  };
  const raw = {
    meta: keysBox(keys),
    // Where iPhones put the date in an MP4, and where Android looks for the place, which it reads without a height.
    date: date === undefined ? null : utf8(date),
    '©xyz': place ? toIso6709({ ...place, altitude: undefined }) : null,
  };
  // Left undefined, Mediabunny would write the time of the export.
  const creationTime = headerMs === undefined ? null : new Date(headerMs);
  return { tags: { creationTime, raw }, metadataFormat: 'udta' };
}
