import { fitInside, toEvenSize, type Size } from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import { createCanvas, type Context2d } from '../draw/canvas';
import { BT709, completeColour, hdrTransferOf, type Colour } from './yuv/colour';
import { Deinterlacer } from './yuv/deinterlace';
import { describePlanes, fillFromPlanes, isPacked, isYuv } from './yuv/fromPlanes';
import { fillFromRgb } from './yuv/fromRgb';
import { mirror } from './yuv/mirror';
import { blankPicture, toVideoFrame, wordBuffer, type YuvPicture, type YuvShape } from './yuv/picture';
import { fillStretched } from './yuv/stretch';
import { ToneMap } from './yuv/toneMap';

/** Turns whatever a decoder gives into pictures of one shape. Each picture is overwritten by the next. */
export class PictureReader {
  private picture: YuvPicture | undefined;
  private decoded = new ArrayBuffer(0);
  private toneMap: ToneMap | undefined;
  private canvas: Context2d | undefined;

  private constructor(
    private readonly size: Size,
    private readonly colour: Colour,
    private readonly mirrorAxis: 'across' | 'down' | null,
    private readonly deinterlacer: Deinterlacer | null,
  ) {}

  static async open({ video, stored, mirrored, rotation, interlaced }: Clip): Promise<PictureReader> {
    const colour = completeColour(await video.track.getColorSpace(), stored);
    const mirrorAxis = mirrored ? (rotation % 180 ? 'down' : 'across') : null;
    return new PictureReader(toEvenSize(stored), colour, mirrorAxis, interlaced ? new Deinterlacer() : null);
  }

  async read(sample: VideoSample): Promise<YuvPicture> {
    const picture = await this.readAsStored(sample);
    this.deinterlacer?.apply(picture, sample.timestamp);
    // Many players ignore a mirror in the track's matrix, and would then show the stamp backwards.
    if (this.mirrorAxis) mirror(picture, this.mirrorAxis);
    return picture;
  }

  private async readAsStored(sample: VideoSample): Promise<YuvPicture> {
    if (!isYuv(sample.format) || this.colour.matrix === 'rgb') {
      // Some hardware decoders give frames whose planes cannot be read.
      return this.throughCanvas(sample.toVideoFrame());
    }
    // A decoder may convert the range, and then only the frame says so. But only the file can say that it is HDR,
    // since iPhones call every frame BT.709.
    const fullRange = sample.colorSpace.fullRange ?? this.colour.fullRange;
    const hdr = hdrTransferOf(this.colour);
    const toneMap = hdr && (this.toneMap ??= new ToneMap(hdr, fullRange));
    const shape: YuvShape = {
      ...toEvenSize(sample.visibleRect),
      format: sample.format === 'NV12' ? 'NV12' : 'I420',
      colour: toneMap ? BT709 : { ...this.colour, fullRange },
    };
    const size = sample.allocationSize();
    if (this.decoded.byteLength < size) this.decoded = wordBuffer(size);
    const raw = describePlanes(sample.format, this.decoded, await sample.copyTo(this.decoded));

    const isOdd = shape.width !== sample.visibleRect.width || shape.height !== sample.visibleRect.height;
    const filled = (picture: YuvPicture): YuvPicture => {
      if (toneMap) toneMap.fill(picture, raw);
      else if (isOdd) fillStretched(picture, raw, sample.visibleRect);
      else fillFromPlanes(picture, raw);
      return picture;
    };

    const target = this.target(shape);
    const fits = shape.width === target.width && shape.height === target.height;
    if (!fits || shape.colour.fullRange !== target.colour.fullRange) {
      return this.throughCanvas(toVideoFrame(filled(blankPicture(shape))));
    }
    if (toneMap || !isPacked(raw, target)) return filled(target);
    return { ...target, data: new Uint8Array(this.decoded, 0, target.data.length) };
  }

  /** The first picture decides the format and colour of all. */
  private target({ format, colour }: Pick<YuvShape, 'format' | 'colour'>): YuvPicture {
    return (this.picture ??= blankPicture({ ...this.size, format, colour }));
  }

  /** The slow way, for any frame that can be drawn. One of another shape is fitted on black. Closes the frame. */
  private throughCanvas(frame: VideoFrame): YuvPicture {
    const { size } = this;
    const canvas = (this.canvas ??= createCanvas(size));
    try {
      const { width, height } = fitInside(toEvenSize(frame.visibleRect ?? size), size);
      canvas.fillRect(0, 0, size.width, size.height);
      canvas.drawImage(frame, (size.width - width) / 2, (size.height - height) / 2, width, height);
    } finally {
      frame.close();
    }
    const target = this.target({ format: 'I420', colour: BT709 });
    fillFromRgb(target, canvas.getImageData(0, 0, size.width, size.height).data);
    return target;
  }
}
