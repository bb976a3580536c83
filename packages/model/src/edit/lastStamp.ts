import type { Size } from '../geometry/shapes';
import { DEFAULT_STYLE, DEFAULT_TIMESTAMP, readableSizePt } from './defaults';
import type { StampStyle, TimestampLayer } from './types';

type TimeFields = 'source' | 'customEpochMs';

/** How a stamp looked, with nothing about one file's time. A field that is left out follows the defaults. */
export type StampLook = Omit<TimestampLayer, 'style'> & { style: Partial<Omit<StampStyle, TimeFields>> };

export type StampDefaults = Pick<StampStyle, 'format' | 'zone'>;

/**
 * A stamp of the file's own time, in a look or else plain, and large enough to be read on `picture`. The look's note is
 * left out: it names another job, and would make a false record of this one.
 */
export function stampInLook(look: StampLook | undefined, defaults: StampDefaults, picture: Size): TimestampLayer {
  const { note: _, ...style } = { ...DEFAULT_STYLE, ...defaults, ...look?.style };
  return { ...DEFAULT_TIMESTAMP, ...look, style: { ...style, sizePt: readableSizePt(picture, style.sizePt) } };
}

/** What to remember of a stamp. A size that only a small picture called for would be huge on the next photo. */
export function lookOf(stamp: TimestampLayer, picture: Size, before: StampLook | undefined): StampLook {
  const { source: _, customEpochMs: __, ...style } = stamp.style;
  const raised = [before?.style.sizePt, DEFAULT_STYLE.sizePt].find(
    (wanted) => wanted !== undefined && readableSizePt(picture, wanted) === style.sizePt,
  );
  return { ...stamp, style: { ...style, sizePt: raised ?? style.sizePt } };
}

/** The plain stamp with the time that this one shows. A typed time keeps the zone in which it was typed. */
export function plainStamp({ style }: TimestampLayer, defaults: StampDefaults, picture: Size): TimestampLayer {
  const plain = stampInLook(undefined, defaults, picture);
  const { source, customEpochMs, zone } = style;
  return source === 'fileTime' ? plain : { ...plain, style: { ...plain.style, source, customEpochMs, zone } };
}
