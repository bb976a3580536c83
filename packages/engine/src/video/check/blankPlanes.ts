import type { VideoSample } from 'mediabunny';
import { failedCheck } from '../../device/fault';
import { createCanvas } from '../../draw/canvas';
import type { YuvPicture } from '../yuv/picture';

const PROBES = 997;
const MOST_RIPPLE = 2;
const WITNESS = { width: 16, height: 16 };
const PLAIN_RANGE = 32;
/** Of a run of blank pictures, one in so many is drawn: that takes milliseconds. */
const DRAW_EVERY = 120;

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

/**
 * Planes that are copied out blank would be blank in the signatures too. So a blank picture is drawn as well, and this
 * throws if the canvas disagrees.
 */
export function blankPlanesGuard(): (sample: VideoSample, picture: YuvPicture) => void {
  let blanks = 0;
  return (sample, picture) => {
    if (!isBlank(picture)) blanks = 0;
    else if (blanks++ % DRAW_EVERY === 0 && showsSomething(sample)) throw failedCheck('planes', 'a blank picture');
  };
}
