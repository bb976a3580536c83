import { appMarkWidth } from '../geometry/placement';
import type { Size } from '../geometry/shapes';
import { CENTRED, DEFAULT_TEXT_STYLE, type Design } from './design';
import { DEFAULT_MARK_PLACEMENT, type WatermarkLayer } from './watermark';

// The ground keeps the name legible on a white picture.
const GROUND = '#12100e99';

const DESIGN: Design = {
  layers: [{ kind: 'text', ...CENTRED, size: 0.1, text: 'Video Stamp', style: DEFAULT_TEXT_STYLE }],
  background: 'solid',
  bgColors: [GROUND, GROUND],
};

/** The mark on a free export. It follows the short side, so that it looks as large on a wide picture as on a tall one. */
export const appMarkOn = (frame: Size): WatermarkLayer => ({
  kind: 'watermark',
  ...DEFAULT_MARK_PLACEMENT,
  anchor: 8,
  scale: appMarkWidth(frame) / frame.width,
  opacity: 1,
  design: DESIGN,
});
