import type { SourceMs } from '@video-stamp/model';
import { EncodedAudioPacketSource, EncodedPacketSink, type EncodedPacket, type InputAudioTrack } from 'mediabunny';
import { toSourceMs } from '../clip/openClip';
import type { Splicer } from '../clip/Splicer';
import type { Placed } from '../clip/timeline';
import { silentPacket } from './silentPacket';
import type { Sound } from './sound';

/** Just under a frame at 60 frames a second. */
const MAX_STRAY_S = 0.016;

/**
 * How long each packet is, if they keep to their timestamps when played back to back, as many players play them.
 * After a gap, or with a drifting clock, they do not.
 */
async function steadyStep(track: InputAudioTrack, first: EncodedPacket, end: number): Promise<number | null> {
  const sampleRate = await track.getSampleRate();
  // HE-AAC's packets are twice as long.
  let steps = [1024 / sampleRate, 2048 / sampleRate];
  let count = 0;
  for await (const { timestamp } of new EncodedPacketSink(track).packets(first, undefined, { metadataOnly: true })) {
    steps = steps.filter((step) => Math.abs(first.timestamp + count * step - timestamp) <= MAX_STRAY_S);
    if (steps.length === 0 || timestamp >= end) break;
    count++;
  }
  return steps[0] ?? null;
}

/**
 * Copies AAC packets as they are, if it can. Of what was cut away it keeps only what the decoder needs to start.
 * With `silentUntil`, silence follows them up to that second.
 */
export async function copySound(
  { track, segments }: Placed<InputAudioTrack>,
  { splicer, silentUntil }: { splicer?: Splicer; silentUntil?: number } = {},
): Promise<Pick<Sound, 'source' | 'writing'> | null> {
  if (segments.length !== 1 || (await track.getCodec()) !== 'aac') return null;
  const { from, to, at } = segments[0]!;
  const sink = new EncodedPacketSink(track);
  const start = at > 0 ? from : from - ((await track.getPreRollDuration()) ?? 0);
  const first = (await sink.getPacket(start)) ?? (await sink.getFirstPacket());
  const step = first && first.timestamp < to && (await steadyStep(track, first, to));
  const decoderConfig = await track.getDecoderConfig();
  if (!step || !decoderConfig) return null;
  const filler = silentUntil === undefined ? null : silentPacket(decoderConfig, first);
  if (silentUntil !== undefined && !filler) return null;
  const source = new EncodedAudioPacketSource('aac');
  const end = silentUntil ?? at + to - from;

  async function* packets(first: EncodedPacket, duration: number): AsyncGenerator<EncodedPacket> {
    let count = 0;
    const packetsFrom = await splicer?.packetsOf(track);
    for await (const packet of packetsFrom?.(first) ?? sink.packets(first)) {
      if (toSourceMs(first.timestamp + count++ * duration) >= toSourceMs(to)) break;
      yield packet;
    }
    if (filler) for (;;) yield filler;
  }

  async function* write(
    first: EncodedPacket,
    duration: number,
    decoderConfig: AudioDecoderConfig,
  ): AsyncGenerator<SourceMs, void> {
    let count = 0;
    for await (const packet of packets(first, duration)) {
      const timestamp = first.timestamp + count++ * duration - from + at;
      if (toSourceMs(timestamp) >= toSourceMs(end)) return;
      const timing = { timestamp, duration: Math.min(duration, end - timestamp) };
      await source.add(packet.clone(timing), { decoderConfig });
      yield toSourceMs(timing.timestamp + timing.duration);
    }
  }
  return { source, writing: write(first, step, decoderConfig) };
}
