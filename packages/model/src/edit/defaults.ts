import { clamp, lengthScale, type Size } from '../geometry/shapes';
import { NO_ADJUSTMENTS } from '../image/colour';
import { NO_CLOCK_FIX } from '../time/clockFix';
import { STAMP_FORMATS } from '../time/format';
import { EDIT_VERSION, SIZE_PT_RANGE, type EditSpec, type StampStyle, type TimestampLayer } from './types';

export const DEFAULT_STYLE: StampStyle = {
  font: 'sans',
  sizePt: 44,
  color: '#ffffff',
  shadow: true,
  format: STAMP_FORMATS[0],
  zone: 'recorded',
  source: 'fileTime',
  running: true,
};

const LEAST_READABLE_PIXELS = 13;

/** The wanted size, or as much more as a small picture needs for its stamp to be read. */
export const readableSizePt = (picture: Size, wanted: number = DEFAULT_STYLE.sizePt): number =>
  clamp(Math.ceil(LEAST_READABLE_PIXELS / lengthScale(picture)), wanted, SIZE_PT_RANGE.max);

export const DEFAULT_TIMESTAMP: TimestampLayer = {
  kind: 'timestamp',
  anchor: 8,
  offsetX: 0,
  offsetY: 0,
  opacity: 1,
  style: DEFAULT_STYLE,
};

export const EMPTY_EDIT: EditSpec = {
  version: EDIT_VERSION,
  clock: NO_CLOCK_FIX,
  trimStartMs: 0,
  rotation: 0,
  speed: 1,
  audioMode: 'keep',
  filters: [],
  adjust: NO_ADJUSTMENTS,
  blurs: [],
  overlays: [],
};
