import { toEvenSize, type DevicePaths, type Size } from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import type { Clip } from '../clip/openClip';
import { canvasToneMaps } from './canvasToneMaps';
import { decoderMisreportsHeight } from './decoderMisreportsHeight';
import { FrameCanvas, type Sizing } from './FrameCanvas';
import { BT709, completeColour, hdrTransferOf, type Colour } from './yuv/colour';
import { Deinterlacer } from './yuv/deinterlace';
import { describePlanes, fillFromPlanes, isPacked, isYuv, packedPlanes } from './yuv/fromPlanes';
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
  private drawnHdr: YuvPicture | undefined;
  private canvas: FrameCanvas | undefined;

  private constructor(
    private readonly size: Size,
    private readonly colour: Colour,
    private readonly mirrorAxis: 'across' | 'down' | null,
    private readonly deinterlacer: Deinterlacer | null,
    private readonly pixels: DevicePaths['pixels'],
  ) {}

  static async open(
    {
      video,
      stored,
      mirrored,
      rotation,
      interlaced,
    }: Pick<Clip, 'video' | 'stored' | 'mirrored' | 'rotation' | 'interlaced'>,
    pixels: DevicePaths['pixels'] = 'planes',
  ): Promise<PictureReader> {
    const colour = completeColour(await video.track.getColorSpace(), stored);
    const mirrorAxis = mirrored ? (rotation % 180 ? 'down' : 'across') : null;
    return new PictureReader(toEvenSize(stored), colour, mirrorAxis, interlaced ? new Deinterlacer() : null, pixels);
  }

  async read(sample: VideoSample): Promise<YuvPicture> {
    const picture = await this.readAsStored(sample);
    this.deinterlacer?.apply(picture, sample.timestamp);
    // Many players ignore a mirror in the track's matrix, and would then show the stamp backwards.
    if (this.mirrorAxis) mirror(picture, this.mirrorAxis);
    return picture;
  }

  private async readAsStored(sample: VideoSample): Promise<YuvPicture> {
    const seen = toEvenSize(sample.visibleRect);
    if (seen.height !== this.size.height && (await decoderMisreportsHeight())) {
      return this.readDrawn(sample, seen.width === this.size.width ? 'fill' : 'fit');
    }
    if (this.pixels === 'canvas' || !isYuv(sample.format) || this.colour.matrix === 'rgb') {
      // Some hardware decoders give frames whose planes cannot be read.
      return this.readDrawn(sample);
    }
    // A decoder may convert the range, and then only the frame says so. But only the file can say that it is HDR,
    // since iPhones call every frame BT.709.
    const fullRange = sample.colorSpace.fullRange ?? this.colour.fullRange;
    const hdr = hdrTransferOf(this.colour);
    const toneMap = hdr && (this.toneMap ??= new ToneMap(hdr, fullRange));
    const shape: YuvShape = {
      ...seen,
      format: sample.format === 'NV12' ? 'NV12' : 'I420',
      colour: toneMap ? BT709 : { ...this.colour, fullRange },
    };
    const size = sample.allocationSize();
    if (this.decoded.byteLength < size) this.decoded = wordBuffer(size);
    // WebKit names formats, such as 4:4:4, that it cannot copy.
    const layout = await sample.copyTo(this.decoded).catch(() => null);
    if (!layout) return this.readDrawn(sample);
    const raw = describePlanes(sample.format, this.decoded, layout);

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
      return this.fromRgb(this.draw(toVideoFrame(filled(blankPicture(shape)))));
    }
    if (toneMap || !isPacked(raw, target)) return filled(target);
    return { ...target, data: new Uint8Array(this.decoded, 0, target.data.length) };
  }

  /** The first picture decides the format and colour of all. */
  private target({ format, colour }: Pick<YuvShape, 'format' | 'colour'>): YuvPicture {
    return (this.picture ??= blankPicture({ ...this.size, format, colour }));
  }

  /** The slow way, for any frame that can be drawn. */
  private readDrawn(sample: VideoSample, sizing?: Sizing): YuvPicture {
    const rgba = this.draw(sample.toVideoFrame(), sizing);
    const hdr = hdrTransferOf(this.colour);
    // A canvas goes by the frame's own tags, which on an iPhone say BT.709.
    const tags = isYuv(sample.format) ? completeColour(sample.colorSpace, this.size) : this.colour;
    if (!hdr || (hdrTransferOf(tags) && canvasToneMaps())) return this.fromRgb(rgba);
    const colour = { ...this.colour, matrix: tags.matrix };
    const drawn = (this.drawnHdr ??= blankPicture({ ...this.size, format: 'I420', colour }));
    fillFromRgb(drawn, rgba);
    const target = this.target({ format: 'I420', colour: BT709 });
    (this.toneMap ??= new ToneMap(hdr, this.colour.fullRange)).fill(target, packedPlanes(drawn));
    return target;
  }

  private draw(frame: VideoFrame, sizing: Sizing = 'fit'): Uint8ClampedArray {
    return (this.canvas ??= new FrameCanvas(this.size)).pixelsOf(frame, sizing);
  }

  private fromRgb(rgba: Uint8ClampedArray): YuvPicture {
    const target = this.target({ format: 'I420', colour: BT709 });
    fillFromRgb(target, rgba);
    return target;
  }
}
