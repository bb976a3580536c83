import {
  DEFAULT_PATHS,
  ProblemError,
  turnSize,
  type DevicePaths,
  type RenderJob,
  type Rotation,
  type Size,
} from '@video-stamp/model';
import type { Context } from '../context';
import { loadFillIn } from '../loadFillIn';
import { encodeTestCard } from '../selfTest/testCard';
import type { Reading } from '../video/check/readBack';
import type { EncoderSettings } from '../video/encode';
import { encodableSize, lowerSizes } from '../video/encoderCeiling';
import { DeviceFault } from './fault';

type EncoderWay = DevicePaths['encoder'];
const NEXT_WAY: Partial<Record<EncoderWay, EncoderWay>> = { default: 'aligned', aligned: 'software' };

/** So that a batch meets a stall once, and not in every file. */
let lastWorked: { size: Size; way: EncoderWay } | undefined;

/** The ways to make one video, from the best to the last resort. Each fault moves the part that failed one step on. */
export class Ladder {
  readonly reading: Reading;
  private softwareSound = false;
  private way: EncoderWay;
  private full: (EncoderSettings & { rotation: Rotation }) | undefined;
  private lower: EncoderSettings | undefined;

  constructor(
    private readonly job: Pick<RenderJob, 'paths' | 'allowLowerResolution' | 'output'>,
    private readonly context: Context,
  ) {
    const { pixels, encoder } = job.paths ?? DEFAULT_PATHS;
    this.reading = { pixels };
    this.way = encoder;
  }

  /** For pictures that `rotation` sets upright. */
  async encoderSettings(
    { size: shown, frameRate, bitrate }: EncoderSettings,
    rotation: Rotation,
  ): Promise<EncoderSettings> {
    if (!this.full) {
      const size = await encodableSize(turnSize(shown, rotation), bitrate);
      this.full = { size, frameRate, bitrate, rotation };
      if (lastWorked?.size.width === size.width && lastWorked.size.height === size.height) this.way = lastWorked.way;
    }
    return this.lower ?? { ...this.full, way: this.way };
  }

  /** Runs `attempt` until it succeeds, or no way is left. */
  async climb<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const { io, signal } = this.context;
    if (this.job.paths?.softwareSound) await this.useSoftwareSound();
    for (let last: DeviceFault | undefined; ;) {
      try {
        const result = await attempt();
        if (this.full && last && !this.lower) lastWorked = { size: this.full.size, way: this.way };
        return result;
      } catch (error) {
        // A device with no software decoder must not call the file damaged.
        const isRefusal = error instanceof ProblemError && error.problem.code === 'damaged-file';
        if (isRefusal && last?.part === 'decoder') throw last;
        if (!(error instanceof DeviceFault)) throw error;
        signal.throwIfAborted();
        await io.remove(this.job.output.uri);
        if (!(await this.stepPast(error))) throw error;
        last = error;
      }
    }
  }

  private async stepPast({ part }: DeviceFault): Promise<boolean> {
    const { reading } = this;
    const next = NEXT_WAY[this.way];
    if (part === 'planes' && reading.pixels === 'planes') reading.pixels = 'canvas';
    else if (part === 'decoder' && !reading.softwareDecoder) reading.softwareDecoder = true;
    else if (part === 'sound' && !this.softwareSound) await this.useSoftwareSound();
    else if (part === 'encoder' && next) this.way = next;
    else return part === 'encoder' && this.lowerResolution();
    return true;
  }

  /** Once it is loaded, Mediabunny prefers it to the platform's. */
  private async useSoftwareSound(): Promise<void> {
    this.softwareSound = true;
    await loadFillIn('aacEncoder', this.context.io);
  }

  /** The user is asked only about a size that has just been seen to work. */
  private async lowerResolution(): Promise<boolean> {
    const { full, context } = this;
    if (!full) return false;
    for (const size of lowerSizes((this.lower ?? full).size)) {
      const bitrate = Math.round((full.bitrate * size.width) / full.size.width);
      const settings: EncoderSettings = { size, frameRate: full.frameRate, bitrate, way: 'aligned' };
      const works = await encodeTestCard(settings, context).then(Boolean, () => false);
      context.signal.throwIfAborted();
      if (!works) continue;
      if (!this.job.allowLowerResolution)
        throw new ProblemError('needs-lower-resolution', turnSize(size, full.rotation));
      this.lower = settings;
      return true;
    }
    return false;
  }
}
