import { ProblemError } from '@video-stamp/model';
import type { InputVideoTrack } from 'mediabunny';
import { videoFormatName } from './formatName';
import type { Io } from '../context';
import { loadFillIn } from '../loadFillIn';

/** Makes sure that something here decodes the track: the platform if it can, otherwise a fill-in. */
export async function ensureDecoder(track: InputVideoTrack, io: Io): Promise<void> {
  if (await track.canDecode()) return;
  if ((await track.getCodec()) === 'hevc') await loadFillIn('hevc', io);
  if (await track.canDecode()) return;
  const [format, profile] = [await videoFormatName(track), (await track.getCodecParameterString()) ?? '?'];
  throw new ProblemError('no-decoder', { format, profile });
}
