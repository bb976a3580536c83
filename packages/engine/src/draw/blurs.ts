import {
  boundsOf,
  lengthScale,
  outset,
  overlap,
  WHOLE,
  type BlurLayer,
  type BrushPoint,
  type EditSpec,
  type Region,
  type Size,
} from '@video-stamp/model';
import type { Io } from '../context';
import type { Blur, Drawing } from './drawing';
import { backdropsOf } from './mark';

/** Fractions rarely multiply out to the whole pixel that was meant. */
const SLACK = 1e-6;

// On the small copy that a blur is made from, what a box hides is smeared a few pixels past its edge.
const [SHRUNK, SMEAR] = [0.999, 3];

/** Grown to whole pixels, so that none shows half of what is hidden. With a colour it is a box. */
function filled({ x, y, w, h }: Region, frame: Size, color?: string): Drawing {
  const exact = { x: x * frame.width, y: y * frame.height, width: w * frame.width, height: h * frame.height };
  const bounds = overlap(outset(exact, -SLACK), frame);
  return {
    bounds,
    paint(context) {
      const { a, b } = context.getTransform();
      const scale = Math.hypot(a, b);
      const { x, y, width, height } = outset(bounds, color && scale < SHRUNK ? SMEAR / scale : 0);
      context.fillStyle = color ?? '#000000';
      context.fillRect(x, y, width, height);
    },
  };
}

function brushed(fractions: readonly BrushPoint[], lineWidth: number, frame: Size): Drawing {
  const points = fractions.map(([x, y]) => ({ x: x * frame.width, y: y * frame.height, width: 0, height: 0 }));
  const path = new Path2D();
  points.forEach(({ x, y }) => path.lineTo(x, y));
  // A line of no length would not be drawn, so a single touch would leave no dot.
  path.lineTo(points.at(-1)!.x + 0.01, points.at(-1)!.y);
  return {
    bounds: outset(boundsOf(points), lineWidth / 2 + 1),
    paint(context) {
      context.save();
      Object.assign(context, { strokeStyle: '#000000', lineWidth, lineCap: 'round', lineJoin: 'round' });
      context.stroke(path);
      context.restore();
    },
  };
}

function toBlur(layer: BlurLayer, frame: Size): Blur {
  if (layer.shape === 'box') return { mask: filled(layer.rect, frame, layer.color), radius: 'solid' };
  const scale = lengthScale(frame);
  const mask =
    layer.shape === 'brush'
      ? brushed(layer.points, layer.width * scale, frame)
      : filled(layer.shape === 'rect' ? layer.rect : WHOLE, frame);
  return { mask, radius: layer.radius * scale };
}

/** All that an edit blurs or covers, in the order in which to do it. */
export async function blursOf(edit: EditSpec, frame: Size, io: Io): Promise<Blur[]> {
  const own = edit.blurs.map((layer) => toBlur(layer, frame));
  const [boxes, soft] = [
    own.filter(({ radius }) => radius === 'solid'),
    own.filter(({ radius }) => radius !== 'solid'),
  ];
  // Boxes go first, so that no blur can spread what they hide, and last, so that none softens them.
  return [...boxes, ...soft, ...(soft.length > 0 ? boxes : []), ...(await backdropsOf(edit, frame, io))];
}
