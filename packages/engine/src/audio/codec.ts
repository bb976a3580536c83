import type { AudioCodec, InputAudioTrack } from 'mediabunny';

/** Mediabunny reads these tracks' packets but names no codec. An MP3 decoder takes all three layers. */
const MPEG_LAYERS = /^(A_MPEG\/L[12]|\.mp[12])$/;

/** What people call a codec, by Mediabunny's name for it or the container's. */
const NAMES: [RegExp, string][] = [
  [/^pcm|^A_PCM|^[ua]law/, 'PCM'],
  [/^ac3/, 'AC-3'],
  [/^eac3/, 'E-AC-3'],
  [/^opus/, 'Opus'],
  [/^vorbis/, 'Vorbis'],
  [/^truehd/, 'TrueHD'],
  [/^sa(mr|wb)/, 'AMR'],
  [/^apac/, 'Spatial Audio (APAC)'],
  [/^ima4|^ms\0/, 'ADPCM'],
  [MPEG_LAYERS, 'MP2'],
];

const idOf = async (track: InputAudioTrack): Promise<string> =>
  String((await track.getCodec()) ?? (await track.getInternalCodecId()));

/** The track's codec, if it is one that we decode on every platform. */
export async function readableCodec(track: InputAudioTrack): Promise<AudioCodec | null> {
  if (MPEG_LAYERS.test(await idOf(track))) return 'mp3';
  const codec = await track.getCodec();
  return codec === 'dts' || codec === 'truehd' ? null : codec;
}

export async function soundFormatName(track: InputAudioTrack): Promise<string> {
  const id = await idOf(track);
  return NAMES.find(([pattern]) => pattern.test(id))?.[1] ?? id.replace(/^A_/, '').toUpperCase();
}
