import { BT709 } from '../../../../engine/src/video/yuv/colour';
import { describePlanes, fillFromPlanes, isYuv } from '../../../../engine/src/video/yuv/fromPlanes';

/** A decoder's buffer is a multiple of these wide and high. */
type Alignment = { across: number; down: number };

const roundUp = (length: number, step: number): number => Math.ceil(length / step) * step;

/** The frame as 8-bit NV12 in a padded buffer. The padding is zeros, which show as green. Closes the frame. */
export async function toNv12(
  frame: VideoFrame,
  { across, down }: Alignment,
  colorSpace: VideoColorSpaceInit,
): Promise<VideoFrame> {
  const { format, visibleRect, timestamp, duration, displayWidth, displayHeight } = frame;
  if (!isYuv(format) || !visibleRect || frame.colorSpace.matrix === 'rgb') return frame;
  const { width, height } = visibleRect;
  const even = { width: roundUp(width, 2), height: roundUp(height, 2) };
  const packed = new Uint8Array((even.width * even.height * 3) / 2);
  try {
    const planes = new ArrayBuffer(frame.allocationSize());
    const raw = describePlanes(format, planes, await frame.copyTo(planes));
    fillFromPlanes({ ...even, format: 'NV12', colour: BT709, data: packed }, raw);
  } finally {
    frame.close();
  }
  const [codedWidth, codedHeight] = [roundUp(width, across), roundUp(height, down)];
  const data = new Uint8Array((codedWidth * codedHeight * 3) / 2);
  for (let row = 0; row < even.height * 1.5; row++) {
    const paddedRow = row < even.height ? row : row - even.height + codedHeight;
    data.set(packed.subarray(row * even.width, (row + 1) * even.width), paddedRow * codedWidth);
  }
  return new VideoFrame(data, {
    format: 'NV12',
    codedWidth,
    codedHeight,
    visibleRect: { x: 0, y: 0, width, height },
    displayWidth,
    displayHeight,
    timestamp,
    duration: duration ?? undefined,
    colorSpace,
    // Given a buffer to copy, Chromium keeps only its visible part.
    transfer: [data.buffer],
  } as VideoFrameBufferInit);
}
