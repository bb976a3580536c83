import {
  backgroundCorner,
  designExtent,
  FROST,
  ProblemError,
  toProblem,
  type Design,
  type DesignLayer,
  type Rect,
  type Size,
} from '@video-stamp/model';
import type { Io } from '../../context';
import { createCanvas, type Context2d } from '../canvas';
import { loadFont } from '../fonts';
import { imageFigure, type ImageFigure } from './image';
import { textFigure, type Figure } from './text';

/** A design that has been measured. Each canvas shows exactly its `extent`. */
export type OpenDesign = {
  extent: Rect;
  draw(size: Size): Promise<OffscreenCanvas>;
  /** Opaque wherever the background is. */
  silhouette(size: Size): OffscreenCanvas;
};

// Otherwise the message would seem to be about the clip or photo that is being marked.
function asMarkProblem(error: unknown): never {
  const { code } = toProblem(error);
  if (code === 'unexpected' || code === 'cancelled' || code === 'engine-stopped') throw error;
  throw new ProblemError(code === 'source-missing' ? 'mark-image-missing' : 'mark-image-unreadable');
}

async function figureOf(layer: DesignLayer, io: Io): Promise<Figure | ImageFigure> {
  if (layer.kind === 'image') return imageFigure(layer, io).catch(asMarkProblem);
  await loadFont(layer.style.font, io);
  return textFigure(layer);
}

function fillOf(
  { background, bgColors: [first, second] }: Design,
  context: Context2d,
  extent: Rect,
): string | CanvasGradient {
  if (background !== 'gradient') return background === 'blur' ? FROST : first;
  const gradient = context.createLinearGradient(extent.x, extent.y, extent.x + extent.width, extent.y + extent.height);
  gradient.addColorStop(0, first);
  gradient.addColorStop(1, second);
  return gradient;
}

export async function openDesign(design: Design, io: Io): Promise<OpenDesign> {
  const figures = await Promise.all(design.layers.map((layer) => figureOf(layer, io)));
  const extent = designExtent(
    design,
    figures.map(({ size }) => size),
  );

  function canvasOf({ width, height }: Size): Context2d {
    const context = createCanvas({ width, height });
    context.scale(width / extent.width, height / extent.height);
    context.translate(-extent.x, -extent.y);
    context.roundRect(extent.x, extent.y, extent.width, extent.height, backgroundCorner(extent));
    return context;
  }

  return {
    extent,
    async draw(size) {
      const context = canvasOf(size);
      if (design.background !== 'none') {
        context.fillStyle = fillOf(design, context, extent);
        context.fill();
      }
      for (const [i, { x, y, rotationDeg }] of design.layers.entries()) {
        const figure = figures[i]!;
        if ('decode' in figure) await figure.decode(size.width / extent.width).catch(asMarkProblem);
        context.save();
        context.translate(x, y);
        context.rotate((rotationDeg * Math.PI) / 180);
        figure.paint(context);
        context.restore();
      }
      return context.canvas;
    },
    silhouette(size) {
      const context = canvasOf(size);
      context.fill();
      return context.canvas;
    },
  };
}
