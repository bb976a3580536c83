import { mapRect, ProblemError, turnMatrix, turnSize, type Rect, type Rotation, type Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { viewOf } from '../../probe/boxes';
import type { Item } from './items';

/** The coded picture once it is turned and mirrored, and the part of it that is meant to be seen. */
export type Layout = { whole: Size; shown: Rect };

/** A `clap` box holds four fractions: a width, a height, and how far their centre is from the picture's. */
function cropped({ whole, shown }: Layout, clap: Bytes): Layout {
  const fraction = (index: number): number => viewOf(clap).getInt32(8 * index) / viewOf(clap).getInt32(8 * index + 4);
  const [width, height] = [Math.round(fraction(0)), Math.round(fraction(1))];
  const x = shown.x + Math.max(0, Math.floor(fraction(2) + (shown.width - width) / 2));
  const y = shown.y + Math.max(0, Math.floor(fraction(3) + (shown.height - height) / 2));
  return {
    whole,
    shown: { x, y, width: Math.min(width, whole.width - x), height: Math.min(height, whole.height - y) },
  };
}

/** An `irot` box counts quarter turns anticlockwise. */
function turned({ whole, shown }: Layout, irot: Bytes): Layout {
  const rotation = (((4 - (irot[0]! & 3)) % 4) * 90) as Rotation;
  const to = turnSize(whole, rotation);
  return { whole: to, shown: mapRect(turnMatrix(whole, rotation, to), shown) };
}

/** An `imir` box holds 0 to swap top and bottom, and 1 to swap left and right. */
function mirrored({ whole, shown }: Layout, imir: Bytes): Layout {
  const corner =
    imir[0]! & 1 ? { x: whole.width - shown.x - shown.width } : { y: whole.height - shown.y - shown.height };
  return { whole, shown: { ...shown, ...corner } };
}

const TRANSFORMS = new Map([
  ['clap', cropped],
  ['irot', turned],
  ['imir', mirrored],
]);

export function layoutOf({ properties }: Item): Layout {
  const extents = properties.find(({ type }) => type === 'ispe');
  if (!extents) throw new ProblemError('damaged-file');
  const whole = { width: viewOf(extents.body).getUint32(4), height: viewOf(extents.body).getUint32(8) };
  const layout = properties.reduce<Layout>((before, { type, body }) => TRANSFORMS.get(type)?.(before, body) ?? before, {
    whole,
    shown: { x: 0, y: 0, ...whole },
  });
  if (!(layout.shown.width > 0 && layout.shown.height > 0)) throw new ProblemError('damaged-file');
  return layout;
}
