import { addRotations, toOutputMs, turnSize, type OutputMs, type Rotation, type VideoPlan } from '@video-stamp/model';
import { EncodedPacketSink, EncodedVideoPacketSource, MPEG_TS, type EncodedPacket } from 'mediabunny';
import { toSourceMs, trackTimes, type Clip } from '../clip/openClip';
import type { Splicer } from '../clip/Splicer';
import { endOf, SLIVER_S } from '../clip/timeline';
import { lengthSizeOf } from '../h264/stream';
import { holdsIdr } from '../h264/units';
import { mayHoldLocation } from '../metadata/userData';
import type { Pictures } from './writeMp4';

/** Baseline, Main and High: 8-bit 4:2:0, which everything plays. */
const PLAIN_H264 = /^avc1\.(42|4d|64)/i;

/** A picture may start a frame or two after its sound. */
const LATEST_START_S = 0.1;

/** Whether the stored packets are already what an encoder would give. */
async function isReadyMade({ input, video, mirrored, interlaced, stored, upright, rotation }: Clip): Promise<boolean> {
  const { track, segments } = video;
  const turned = turnSize(stored, rotation);
  return (
    PLAIN_H264.test((await track.getCodecParameterString()) ?? '') &&
    // A stream may change its size anywhere.
    (await input.getFormat()) !== MPEG_TS &&
    !(await track.hasHighDynamicRange()) &&
    !mirrored &&
    !interlaced &&
    segments.length === 1 &&
    turned.width === upright.width &&
    turned.height === upright.height
  );
}

type Run = { first: EncodedPacket; count: number; lastAt: number };

/** The packets of the frames from `from` to `to`, if they decode alone and no other frame is stored among them. */
async function cleanRun(sink: EncodedPacketSink, from: number, to: number): Promise<Run | null> {
  const first = (await sink.getPacket(from + SLIVER_S)) ?? (await sink.getFirstPacket());
  if (first?.type !== 'key' || first.timestamp < from - SLIVER_S || first.timestamp > from + LATEST_START_S)
    return null;
  const run = { first, count: 0, lastAt: first.timestamp };
  let passed = 0;
  for await (const { timestamp } of sink.packets(first, undefined, { metadataOnly: true })) {
    const isCutAway = timestamp >= to - SLIVER_S;
    if (timestamp < first.timestamp || (passed > 0 && !isCutAway)) return null;
    // H.264 stores no frame more than 16 places from where it is shown.
    if (isCutAway && ++passed > 16) break;
    if (!isCutAway) Object.assign(run, { count: run.count + 1, lastAt: Math.max(run.lastAt, timestamp) });
  }
  return run;
}

function startsAfresh({ data }: EncodedPacket, lengthSize: number): boolean {
  return !mayHoldLocation(data, lengthSize) && holdsIdr(data, lengthSize);
}

/** Copies the packets as they are, if that gives exactly the frames of the plan and leaves none hidden in the file. */
export async function copyPictures(
  clip: Clip,
  { stretch, size, durationMs }: VideoPlan,
  turn: Rotation,
  splicer: Splicer,
): Promise<Pictures | null> {
  const { track } = clip.video;
  if (!(await isReadyMade(clip)) || stretch.end / 1000 > endOf(clip.video) + SLIVER_S) return null;
  const sink = new EncodedPacketSink(track);
  const [from, to, lead] = trackTimes(clip, stretch);
  const run = await cleanRun(sink, from, to);
  if (!run || !startsAfresh(run.first, (await lengthSizeOf(track))!)) return null;

  const source = new EncodedVideoPacketSource('avc');
  const decoderConfig = (await track.getDecoderConfig())!;
  const packetsFrom = await splicer.packetsOf(track);
  async function* write({ first, count, lastAt }: Run): AsyncGenerator<OutputMs> {
    let i = 0;
    for await (const packet of packetsFrom(first)) {
      const start = i === 0 ? 0 : toOutputMs(toSourceMs(packet.timestamp - lead), stretch);
      const end = packet.timestamp === lastAt ? durationMs : start + packet.duration * 1000;
      await source.add(packet.clone({ timestamp: start / 1000, duration: (end - start) / 1000 }), { decoderConfig });
      yield end as OutputMs;
      if (++i === count) return;
    }
  }
  return { source, size, rotation: addRotations(clip.rotation, turn), writing: write(run), notices: [] };
}
