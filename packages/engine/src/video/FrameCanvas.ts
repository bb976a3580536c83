import { fitInside, ProblemError, toEvenSize, type Size } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../draw/canvas';

/** A frame of another shape is fitted on black, or stretched. */
export type Sizing = 'fit' | 'fill';

/** Reads frames by drawing them. */
export class FrameCanvas {
  private readonly canvas: Context2d;

  constructor(private readonly size: Size) {
    this.canvas = createCanvas(size);
  }

  /** As RGBA. Closes the frame. */
  pixelsOf(given: VideoFrame, sizing: Sizing): Uint8ClampedArray {
    const { canvas, size } = this;
    const mayBeClear = given.format?.includes('A');
    let frame: VideoFrame | undefined;
    try {
      // WebKitGTK draws nothing for a frame with a negative time.
      frame = new VideoFrame(given, { timestamp: 0 });
      const { width, height } = sizing === 'fill' ? size : fitInside(toEvenSize(frame.visibleRect ?? size), size);
      // Clear pixels are read as black, too, and show where nothing was drawn.
      canvas[mayBeClear ? 'fillRect' : 'clearRect'](0, 0, size.width, size.height);
      canvas.drawImage(frame, (size.width - width) / 2, (size.height - height) / 2, width, height);
    } finally {
      frame?.close();
      given.close();
    }
    const { data } = canvas.getImageData(0, 0, size.width, size.height);
    const centreAlpha = data[((size.height / 2) * size.width + size.width / 2) * 4 + 3];
    if (!centreAlpha) throw new ProblemError('output-check-failed', { detail: 'a frame could not be drawn' });
    return data;
  }
}
