import type { ReadableFile } from '../context';
import { boxesIn, findBox, readBox } from '../probe/boxes';
import { textOf } from './bytes';

/** Cameras that write no make still leave a box of their own in the user data. */
const MAKE_BY_BOX = Object.entries({
  GPMF: 'GoPro',
  NCDT: 'Nikon',
  CNCV: 'Canon',
  PANA: 'Panasonic',
  FFMV: 'Fujifilm',
  PENT: 'Pentax',
  OLYM: 'Olympus',
});

const MAX_HANDLER_BYTES = 256;

async function makeInHandlerNames(file: ReadableFile): Promise<string | undefined> {
  const movie = await findBox(file, ['moov']);
  if (!movie) return undefined;
  for await (const box of boxesIn(file, movie)) {
    const handler = box.type === 'trak' ? await findBox(file, ['mdia', 'hdlr'], box) : null;
    const make = handler && /GoPro|DJI/.exec(textOf(await readBox(file, handler, MAX_HANDLER_BYTES)));
    if (make) return make[0];
  }
  return undefined;
}

/** Who made the camera, for a clip that does not say so outright. */
export const makeFromTraces = async (file: ReadableFile, tagNames: string[]): Promise<string | undefined> =>
  MAKE_BY_BOX.find(([box]) => tagNames.includes(box))?.[1] ?? makeInHandlerNames(file);
