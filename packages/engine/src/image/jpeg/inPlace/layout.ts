import type { Bytes } from '../../../context';
import { textOf } from '../../../metadata/bytes';
import { isSrgb, readRgbSpace, type RgbSpace } from '../../colourProfile';
import { axesOf, turnedSize, type Axes } from '../../orientation';
import { AC_SYMBOLS, DC_SYMBOLS, isSound } from '../huffman';
import { isDefined, scansOf, type ScanPart } from '../scans';
import { MARKER, MAX_SIDE, type Frame, type Segment } from '../segments';
import { meanStep, stepsAt, stepTables } from '../steps';
import { blocksInUnit, type BlockGrid, type Channel } from './grid';
import { TRANSPOSED } from './dct';

/** A JPEG whose blocks can be carried into an upright export. */
export type Layout = BlockGrid & {
  frame: Frame;
  /** Null for sRGB. */
  profile: { segment: Bytes; space: RgbSpace } | null;
};

/** The mean step of libjpeg's luma table at quality 80. With coarser ones, lettering gets a visible halo. */
const COARSEST_MEAN_STEP = 23.5;
const MOST_BLOCKS_IN_UNIT = 10;
/** A profile of primaries and curves is smaller. */
const MOST_PROFILE_BYTES = 32 * 1024;
const PROFILE_NAME = 'ICC_PROFILE\0';

const named = (segments: Segment[], wanted: number, name: string): Segment[] =>
  segments.filter(({ marker, body }) => marker === wanted && textOf(body.subarray(0, name.length)) === name);

function isGreyOrYCbCr({ components }: Frame, segments: Segment[]): boolean {
  const ids = String.fromCharCode(...components.map(({ id }) => id));
  const isAdobeRgb = named(segments, MARKER.app14, 'Adobe').some(({ body }) => body[11] !== 1);
  return ids.length === 1 || (ids.length === 3 && ids !== 'RGB' && !isAdobeRgb);
}

const PLAIN_MARKERS: number[] = [
  MARKER.quantisationTables,
  MARKER.huffmanTables,
  MARKER.restartInterval,
  MARKER.comment,
];

/** Whether there is one frame and one scan, and besides them only tables and metadata. */
const isPlain = (segments: Segment[]): boolean =>
  segments.filter(({ marker }) => marker >> 4 !== MARKER.app0 >> 4 && !PLAIN_MARKERS.includes(marker)).length === 2;

/** Undefined if we could not draw in the profile's colours. */
function profileOf({ components }: Frame, segments: Segment[]): Layout['profile'] | undefined {
  const [first, second] = named(segments, MARKER.app2, PROFILE_NAME);
  if (!first) return null;
  if (second || first.body.length > MOST_PROFILE_BYTES || components.length === 1) return undefined;
  const space = readRgbSpace(first.body.subarray(PROFILE_NAME.length + 2));
  if (!space) return undefined;
  return isSrgb(space) ? null : { segment: first.whole, space };
}

function channelOf(part: ScanPart, isAlone: boolean, stored: Bytes | undefined, { swaps }: Axes): Channel[] {
  const { across, down } = isAlone ? { across: 1, down: 1 } : part.component;
  const hasTables =
    stored && (part.tables & 0xcc) === 0 && isSound(part.dc, DC_SYMBOLS) && isSound(part.ac, AC_SYMBOLS);
  if (!hasTables || across > 2 || down > 2) return [];
  const turned = { across: down, down: across, steps: TRANSPOSED.map((i) => stored[i]!) };
  return [{ ...part, ...(swaps ? turned : { across, down, steps: stored }) }];
}

/** A new encoding has one block of each chroma to four of luma. */
export const canCoarsen = ({ channels }: Layout): boolean =>
  channels.length === 3 && channels.every(({ across, down }, i) => across * down === (i === 0 ? 4 : 1));

/** The same blocks, to be rounded to the steps of a JPEG of this quality. */
export const coarsened = (layout: Layout, quality: number): Layout => ({
  ...layout,
  channels: layout.channels.map((channel, i) => ({
    ...channel,
    component: { ...channel.component, table: Math.min(i, 1) },
    newSteps: stepsAt(quality, i === 0 ? 'luma' : 'chroma'),
  })),
});

/** Reads only the headers. Null for a JPEG that has to be decoded. */
export function layoutOf(frame: Frame, segments: Segment[], orientation: number): Layout | null {
  if (frame.marker === MARKER.progressiveFrame || !isPlain(segments) || !isGreyOrYCbCr(frame, segments)) return null;
  const [scan] = scansOf(frame, segments);
  if (!scan || !isDefined(scan)) return null;
  const [axes, tables, profile] = [axesOf(orientation), stepTables(segments), profileOf(frame, segments)];
  const channels = scan.parts.flatMap((part) =>
    channelOf(part, scan.parts.length === 1, tables.get(part.component.table), axes),
  );
  if (profile === undefined || channels.length !== frame.components.length) return null;

  const most = (side: 'across' | 'down'): number => Math.max(...channels.map((channel) => channel[side]));
  const unit = { width: 8 * most('across'), height: 8 * most('down') };
  const [{ width, height }, storedUnit] = [frame.size, turnedSize(unit, orientation)];
  // Only the last column and row of units may be partly outside the picture, so those become the first only if
  // that part is a whole block, which can be left out.
  const [restX, restY] = [axes.mirrorsX ? width % storedUnit.width : 0, axes.mirrorsY ? height % storedUnit.height : 0];
  const canTurn = restX * restY === 0 && (restX + restY) % 8 === 0;
  const shift = restX + restY === 0 ? null : restX > 0 === axes.swaps ? 'y' : 'x';
  const isFine = meanStep(channels[0]!.steps) <= COARSEST_MEAN_STEP;
  const isLegal = blocksInUnit(channels) <= MOST_BLOCKS_IN_UNIT && Math.max(width, height) <= MAX_SIDE;
  if (!canTurn || !isFine || !isLegal) return null;
  return { frame, scan, axes, size: turnedSize(frame.size, orientation), unit, channels, shift, profile };
}
