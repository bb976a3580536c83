// Takes from Chromium what the WebView of iOS 16 lacks. The same script runs in the page and in its workers.
import { BT709 } from '../../../../../engine/src/video/yuv/colour';
import { toNv12 } from '../nv12';
import { PhoneVideoDecoder } from '../videoDecoder';
import { runInWorkersToo } from '../workers';
import { limitAudioContainers } from './audio';
import { limitCanvases } from './canvas';
import { removeMissingApis } from './missing';

const isHdr = ({ transfer }: VideoColorSpace): boolean => ['hlg', 'pq'].includes(transfer ?? '');

/** An iPhone gives 8-bit NV12, and HDR's values as they are but called BT.709. */
class IosVideoDecoder extends PhoneVideoDecoder {
  protected convert(frame: VideoFrame): Promise<VideoFrame> {
    const { colorSpace } = frame;
    const tags = isHdr(colorSpace) ? { ...BT709, fullRange: colorSpace.fullRange } : colorSpace.toJSON();
    return toNv12(frame, { across: 2, down: 2 }, tags);
  }
}

removeMissingApis();
limitCanvases();
Object.assign(self, { VideoDecoder: IosVideoDecoder });
if (typeof document !== 'undefined') {
  limitAudioContainers();
  runInWorkersToo();
}
