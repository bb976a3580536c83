import { fitInside } from '@video-stamp/model';
import type { DesignPicture, DesignRequest, MarkRequest, MarkSprites } from '../../api';
import type { Context } from '../../context';
import { canvasSizeFor, createCanvas } from '../canvas';
import { toPicture } from '../picture';
import { drawTile } from '.';
import { openDesign } from './design';
import { layMark } from './lay';

export async function markSprites({ layer, frame }: MarkRequest, { io }: Context): Promise<MarkSprites> {
  const { tile, size } = await drawTile(layer, frame, io);
  const sprites = { tile: await toPicture(tile, 'image/png'), size };
  if (layer.repeat === 'once') return sprites;
  const context = createCanvas(frame);
  layMark(tile, size, { ...layer, opacity: 1 }, frame).paint(context);
  return { ...sprites, grid: await toPicture(context.canvas, 'image/png') };
}

export async function designPicture({ design, within }: DesignRequest, { io }: Context): Promise<DesignPicture> {
  const { extent, draw } = await openDesign(design, io);
  return { ...(await toPicture(await draw(canvasSizeFor(fitInside(extent, within))), 'image/png')), extent };
}
