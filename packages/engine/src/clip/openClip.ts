import {
  checkVideoLimits,
  ProblemError,
  turnSize,
  type Notice,
  type Rotation,
  type Size,
  type SourceMs,
  type Span,
} from '@video-stamp/model';
import {
  EncodedPacketSink,
  IsobmffInputFormat,
  MPEG_TS,
  type Input,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';
import { chooseSoundTrack } from '../audio/chooseTrack';
import { withSoundLabelled } from '../audio/labelSound';
import type { Io, ReadableFile } from '../context';
import { pairFields } from '../h264/fieldPairs';
import { tidyTransportStream } from '../h264/transportStream';
import { boxesIn } from '../probe/boxes';
import { ensureDecoder } from './decoder';
import { holdsMpeg2, videoFormatName } from './formatName';
import { asDamage, openInput } from './input';
import { endOf, placeTrack, type Placed } from './timeline';

export type Clip = Disposable & {
  input: Input;
  video: Placed<InputVideoTrack>;
  audio: Placed<InputAudioTrack> | null;
  /** About the file's sound that is not in `audio`. */
  soundNotices: Notice[];
  durationMs: SourceMs;
  /** The picture as it is stored, before it is turned and its pixels are made square. */
  stored: Size;
  rotation: Rotation;
  /** Whether the turned picture is then mirrored left to right. */
  mirrored: boolean;
  upright: Size;
  frameRate: number;
  interlaced: boolean;
  /** How much was left off the start of a stream that begins between key frames. */
  skippedMs: number;
};

// Sound comes in packets, so it often outlasts the picture a little. Beyond this, the last picture is held for it.
const SOUND_OVERHANG_S = 0.1;

/** Rounded to the microsecond, so that a frame which starts on the second is not a hair before it. */
export const toSourceMs = (seconds: number): SourceMs => (Math.round(seconds * 1e6) / 1e3) as SourceMs;

/** Where a span lies in the picture track of a clip without cuts, and how far that is ahead, in seconds. */
export function trackTimes({ video }: Clip, { start, end }: Span): [from: number, to: number, lead: number] {
  const lead = video.segments[0]!.from - video.segments[0]!.at;
  return [start / 1000 + lead, end / 1000 + lead, lead];
}

// The index of a file that was cut short still lists every frame, and the demuxer would just end early.
async function assertWhole(file: ReadableFile): Promise<void> {
  for await (const { type, end } of boxesIn(file)) {
    if (['mdat', 'moov', 'moof'].includes(type) && end > file.size) throw new ProblemError('damaged-file');
  }
}

// Mediabunny checks key frames against the bitstream. Where it accepts none, it would decode nothing and say nothing.
async function trustIndexIfNeeded(track: InputVideoTrack): Promise<void> {
  const first = await new EncodedPacketSink(track).getFirstKeyPacket();
  if (!first) throw new ProblemError('damaged-file');
  if ((await track.determinePacketType(first)) === 'delta') {
    track.determinePacketType = (packet) => Promise.resolve(packet.type);
  }
}

async function readClip(input: Input, file: ReadableFile): Promise<Clip> {
  const isMovie = (await input.getFormat()) instanceof IsobmffInputFormat;
  if (isMovie) await assertWhole(file);
  const videoTrack = await input.getPrimaryVideoTrack();
  const { track: audioTrack, notices: soundNotices } = await chooseSoundTrack(input, file);
  if (!videoTrack) throw new ProblemError(audioTrack ? 'not-media' : 'damaged-file');
  if (!(await videoTrack.getCodec())) {
    throw new ProblemError('unsupported-format', { format: await videoFormatName(videoTrack) });
  }
  const isStream = (await input.getFormat()) === MPEG_TS;
  const skipped = isStream ? await tidyTransportStream(videoTrack, file) : 0;
  const interlaced = await pairFields(videoTrack);
  await trustIndexIfNeeded(videoTrack);

  const first = await input.getFirstTimestamp(audioTrack && !skipped ? [videoTrack, audioTrack] : [videoTrack]);
  // A stream's timestamps are negative just before they wrap. Elsewhere, negative ones are hidden.
  const origin = isStream ? first : Math.max(0, first);
  const video = await placeTrack(videoTrack, file, origin);
  const audio = audioTrack && (await placeTrack(audioTrack, file, origin));
  if (video.segments.length === 0) throw new ProblemError('damaged-file');
  const duration = audio && endOf(audio) > endOf(video) + SOUND_OVERHANG_S ? endOf(audio) : endOf(video);

  const rotation = await videoTrack.getRotation();
  const square = { width: await videoTrack.getSquarePixelWidth(), height: await videoTrack.getSquarePixelHeight() };
  const stored = { width: await videoTrack.getCodedWidth(), height: await videoTrack.getCodedHeight() };
  for (const size of [stored, square]) checkVideoLimits(size, duration * 1000);
  const { bestGuessFrameRate } = await videoTrack.computeFrameRateMetrics();
  return {
    input,
    video,
    audio: audio?.segments.length ? audio : null,
    soundNotices,
    durationMs: toSourceMs(duration),
    stored,
    rotation,
    mirrored: await videoTrack.getFlip(),
    upright: turnSize(square, rotation),
    frameRate: Number.isFinite(bestGuessFrameRate) && bestGuessFrameRate > 0 ? bestGuessFrameRate : 1 / duration,
    interlaced,
    skippedMs: Math.round(skipped * 1000),
    [Symbol.dispose]: () => input.dispose(),
  };
}

/** Reads a clip's headers and finds it a decoder. It decodes nothing. */
export async function openClip(file: ReadableFile, io: Io): Promise<Clip> {
  const input = openInput(await withSoundLabelled(file));
  try {
    const clip = await readClip(input, file);
    await ensureDecoder(clip.video.track, io);
    return clip;
  } catch (error) {
    input.dispose();
    throw (await holdsMpeg2(file)) ? new ProblemError('unsupported-format', { format: 'MPEG-2' }) : asDamage(error);
  }
}
