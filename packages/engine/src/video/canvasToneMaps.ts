import { createCanvas } from '../draw/canvas';
import { BT709, type Colour } from './yuv/colour';
import { blankPicture, toVideoFrame } from './yuv/picture';

const SIZE = { width: 16, height: 16 };
const HDR = { ...BT709, transfer: 'pq' as VideoTransferCharacteristics };

function drawnGrey(colour: Colour): number | undefined {
  const picture = blankPicture({ ...SIZE, format: 'I420', colour });
  picture.data.fill(128);
  const frame = toVideoFrame(picture);
  try {
    const canvas = createCanvas(SIZE);
    canvas.drawImage(frame, 0, 0);
    return canvas.getImageData(8, 8, 1, 1).data[1];
  } finally {
    frame.close();
  }
}

function tagMatters(): boolean {
  try {
    return drawnGrey(HDR) !== drawnGrey(BT709);
  } catch {
    // This platform does not know the tag.
    return false;
  }
}

let answer: boolean | undefined;

/** Whether a canvas converts an HDR frame that is drawn on it. One that does not gives a washed-out, grey picture. */
export const canvasToneMaps = (): boolean => (answer ??= tagMatters());
