import { BT709 } from '../../../../engine/src/video/yuv/colour';
import { describePlanes, fillFromPlanes, isYuv } from '../../../../engine/src/video/yuv/fromPlanes';

const isHdr = ({ transfer }: VideoColorSpace): boolean => ['hlg', 'pq'].includes(transfer ?? '');

/** The frame as an iPhone gives it: 8-bit NV12, and HDR's values as they are but called BT.709. Closes the frame. */
export async function toNv12(frame: VideoFrame): Promise<VideoFrame> {
  const { format, visibleRect, colorSpace, timestamp, duration, displayWidth, displayHeight } = frame;
  if (!isYuv(format) || !visibleRect || colorSpace.matrix === 'rgb') return frame;
  const { width, height } = visibleRect;
  const coded = { width: width + (width % 2), height: height + (height % 2) };
  const data = new Uint8Array((coded.width * coded.height * 3) / 2);
  try {
    const planes = new ArrayBuffer(frame.allocationSize());
    const raw = describePlanes(format, planes, await frame.copyTo(planes));
    fillFromPlanes({ ...coded, format: 'NV12', colour: BT709, data }, raw);
  } finally {
    frame.close();
  }
  return new VideoFrame(data, {
    format: 'NV12',
    codedWidth: coded.width,
    codedHeight: coded.height,
    visibleRect: { x: 0, y: 0, width, height },
    displayWidth,
    displayHeight,
    timestamp,
    duration: duration ?? undefined,
    colorSpace: isHdr(colorSpace) ? { ...BT709, fullRange: colorSpace.fullRange } : colorSpace.toJSON(),
  });
}
