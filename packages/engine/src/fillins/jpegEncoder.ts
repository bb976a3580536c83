import wasmBinary from '@cornerstonejs/codec-libjpeg-turbo-8bit/wasm';
import createTurbo from '@cornerstonejs/codec-libjpeg-turbo-8bit/wasmjs';
import type { Size } from '@video-stamp/model';
import type { Bytes } from '../context';

/** TurboJPEG's number for 4:2:0, which is what browsers write. */
const SUBSAMPLING_420 = 2;

/** Turns RGB into a baseline JPEG with the standard Huffman tables. `quality` runs from 0 to 1. */
export async function createJpegEncoder(quality: number): Promise<(rgb: Bytes, size: Size) => Bytes> {
  const encoder = new (await createTurbo({ wasmBinary })).JPEGEncoder();
  encoder.setQuality(Math.round(quality * 100));
  encoder.setProgressive(0);
  encoder.setSubSampling(SUBSAMPLING_420);
  return (rgb, size) => {
    encoder.getDecodedBuffer({ ...size, bitsPerSample: 8, componentCount: 3, isSigned: false }).set(rgb);
    encoder.encode();
    return encoder.getEncodedBuffer().slice();
  };
}
