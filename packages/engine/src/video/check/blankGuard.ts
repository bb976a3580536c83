import type { DevicePaths } from '@video-stamp/model';
import { EncodedPacketSink, type InputVideoTrack, type VideoSample } from 'mediabunny';
import { SLIVER_S } from '../../clip/timeline';
import { failedCheck } from '../../device/fault';
import { createCanvas } from '../../draw/canvas';
import type { YuvPicture } from '../yuv/picture';

const PROBES = 997;
const MOST_RIPPLE = 2;
const WITNESS = { width: 16, height: 16 };
const PLAIN_RANGE = 32;
/** Of a run of blank pictures, one in so many is drawn: that takes milliseconds. */
const DRAW_EVERY = 120;
/** Headers, and four bytes for each block: several times what any encoder spends. */
const FLAT_FRAME = { bytes: 4096, pixelsPerByte: 64 };

function isBlank({ data, width, height }: YuvPicture): boolean {
  for (let i = 1; i < PROBES; i++) {
    const at = Math.floor((i * height) / PROBES) * width + Math.floor(((i * 0.618034) % 1) * width);
    if (Math.abs(data[at]! - data[0]!) > MOST_RIPPLE) return false;
  }
  return true;
}

function showsSomething(sample: VideoSample): boolean {
  const canvas = createCanvas(WITNESS, { alpha: false });
  const frame = sample.toVideoFrame();
  try {
    canvas.drawImage(frame, 0, 0, WITNESS.width, WITNESS.height);
  } finally {
    frame.close();
  }
  const greens = [...canvas.getImageData(0, 0, WITNESS.width, WITNESS.height).data.filter((_, i) => i % 4 === 1)];
  // Without the extremes: the probes may have missed a small thing on a plain ground.
  const sorted = greens.sort((a, b) => a - b).slice(greens.length / 8, -greens.length / 8);
  return sorted.at(-1)! - sorted[0]! > PLAIN_RANGE;
}

/** Whether this key frame has far more data than one flat level could need. Filler does not count. */
async function holdsDetail(track: InputVideoTrack, { timestamp }: VideoSample, area: number): Promise<boolean> {
  const most = FLAT_FRAME.bytes + area / FLAT_FRAME.pixelsPerByte;
  const sink = new EncodedPacketSink(track);
  const listed = await sink.getPacket(timestamp + SLIVER_S, { metadataOnly: true });
  if (listed?.type !== 'key' || listed.byteLength <= most) return false;
  const data = (await sink.getPacket(timestamp + SLIVER_S))?.data ?? new Uint8Array();
  return data.reduce((count, byte, i) => count + Number(byte > 3 && byte !== data[i - 1]), 0) > most;
}

/**
 * A picture that is blank when it is read would be blank in the signatures too. So this throws if a canvas shows
 * something in the frame, or if the file plainly does.
 */
export function blankGuard(
  track: InputVideoTrack,
  pixels: DevicePaths['pixels'],
): (sample: VideoSample, picture: YuvPicture) => Promise<void> {
  let blanks = 0;
  return async (sample, picture) => {
    blanks = isBlank(picture) ? blanks + 1 : 0;
    if (blanks === 0) return;
    if (pixels === 'planes' && blanks % DRAW_EVERY === 1 && showsSomething(sample))
      throw failedCheck('planes', 'a blank picture');
    const luma = picture.data.subarray(0, picture.width * picture.height);
    if ((await holdsDetail(track, sample, luma.length)) && luma.every((value) => value === luma[0]))
      throw failedCheck('decoder', 'the decoder gives blank pictures');
  };
}
