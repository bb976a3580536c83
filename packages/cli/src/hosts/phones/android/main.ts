// Gives Chromium the known faults of Android's WebView. The same script runs in the page and in its workers.
import { toNv12 } from '../nv12';
import { PhoneVideoDecoder } from '../videoDecoder';
import { runInWorkersToo } from '../workers';
import { CroppingVideoEncoder } from './videoEncoder';

class AndroidVideoDecoder extends PhoneVideoDecoder {
  protected convert(frame: VideoFrame): Promise<VideoFrame> | VideoFrame {
    return frame.format === 'I420' ? toNv12(frame, { across: 128, down: 16 }, frame.colorSpace.toJSON()) : frame;
  }
}

const chrome = /Chrome\/[\d.]+/.exec(navigator.userAgent)?.[0];
Object.defineProperty(navigator, 'userAgent', {
  value: `Mozilla/5.0 (Linux; Android 13; SM-A135F Build/TP1A.220624.014; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 ${chrome} Mobile Safari/537.36`,
});
Object.assign(self, { VideoDecoder: AndroidVideoDecoder, VideoEncoder: CroppingVideoEncoder });
if (typeof document !== 'undefined') runInWorkersToo();
