import type { Notice } from '@video-stamp/model';
import { MPEG_TS, type Input, type InputAudioTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { pidOf } from '../h264/packets';
import { readableCodec, soundFormatName } from './codec';
import { readHead, soundStreamsIn } from './transportStream';

/** Mediabunny lists no track for a transport stream's sound that it does not know. */
async function unlistedFormats(input: Input, file: ReadableFile): Promise<string[]> {
  if ((await input.getFormat()) !== MPEG_TS) return [];
  const listed = (await input.getTracks()).map(pidOf);
  return [...soundStreamsIn(await readHead(file))].filter(([pid]) => !listed.includes(pid)).map(([, name]) => name);
}

/** Of the tracks that we can read, the one that a player would take, and a notice for all other sound. */
export async function chooseSoundTrack(
  input: Input,
  file: ReadableFile,
): Promise<{ track: InputAudioTrack | null; notices: Notice[] }> {
  const readable = await input.getAudioTracks({ filter: async (track) => (await readableCodec(track)) !== null });
  const preferred = await input.getAudioTracks({ filter: async (track) => (await track.getDisposition()).default });
  const track = readable.find((each) => preferred.includes(each)) ?? readable[0] ?? null;

  const others = (await input.getAudioTracks()).filter((each) => each !== track);
  const leftOut = [...(await Promise.all(others.map(soundFormatName))), ...(await unlistedFormats(input, file))];
  if (leftOut.length === 0) return { track, notices: [] };
  const values = { format: leftOut.join(', ') };
  return { track, notices: [{ code: track ? 'sound-track-left-out' : 'sound-unsupported', values }] };
}
