import { PCM_AUDIO_CODECS, EncodedPacketSink, type EncodedPacket, type InputAudioTrack } from 'mediabunny';
import type { Io } from '../../context';
import { loadFillIn } from '../../loadFillIn';
import { readableCodec } from '../codec';
import type { RunDecoder } from './decoder';
import { pageAacDecoder } from './pageAac';
import { pcmDecoder } from './pcm';
import { platformDecoder } from './platform';

const TRIAL_PACKETS = 8;
const FILL_INS = { ac3: 'ac3', eac3: 'ac3', flac: 'flac', mp3: 'mp3', opus: 'opus', vorbis: 'vorbis' } as const;

async function firstPackets(track: InputAudioTrack): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) if (packets.push(packet) === TRIAL_PACKETS) break;
  return packets;
}

/** The platform's decoder if it copes with the track's start, and otherwise ours. Claims of support are not enough. */
export async function openDecoder(track: InputAudioTrack, io: Io): Promise<RunDecoder | null> {
  const codec = await readableCodec(track);
  if (!codec) return null;
  const [sampleRate, numberOfChannels] = [await track.getSampleRate(), await track.getNumberOfChannels()];
  const config = (await track.getDecoderConfig()) ?? { codec, sampleRate, numberOfChannels };
  if (PCM_AUDIO_CODECS.some((each) => each === codec)) return pcmDecoder(track, config);

  const trial = await firstPackets(track);
  // In WebKitGTK a trial of Vorbis never ends, and the export cannot go on after it.
  const platform = codec === 'vorbis' ? null : await platformDecoder(config).catch(() => null);
  if (await platform?.decode(trial).catch(() => null)) return platform;
  if (codec === 'aac') return (trial[0] && (await pageAacDecoder(config, trial[0].data, io))) ?? platform;
  return (await loadFillIn(FILL_INS[codec as keyof typeof FILL_INS], io)).open(config);
}
