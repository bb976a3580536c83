import type { EditSpec } from '../edit/types';
import type { VideoInfo } from '../media';
import { aacBitrate, neededBitrate, pictureBitrateOf } from './bitrate';
import type { ExportOptions } from './job';
import { planVideo, type VideoPlan } from './plan';

/** On a plain picture an encoder leaves bits unspent: it takes at most this much more than the source suggests. */
const MOST_OVER_NEED = 1.5;
/** A source may hold one picture for hours. Its export still has the clock's ticks, and key frames. */
const LEAST = { bitrate: 10e3, perPixel: 0.05 };

function soundBitrate({ audio }: VideoInfo, { sound, stretch }: VideoPlan): number {
  if (sound.kind === 'none') return 0;
  if (sound.kind === 'replaced' || !audio) return aacBitrate(2);
  const isCopied = audio.codec === 'aac' && stretch.speed === 1;
  return (isCopied && audio.bitrate) || aacBitrate(audio.channels);
}

/** About how large a clip's export will be. */
export function clipBytes(source: VideoInfo, options: ExportOptions, edit: EditSpec): number {
  const plan = planVideo(source, options, edit);
  const least = LEAST.bitrate + LEAST.perPixel * plan.size.width * plan.size.height;
  const encoded = Math.min(plan.bitrate, Math.max(least, MOST_OVER_NEED * neededBitrate(source, edit, plan.size)));
  const picture = plan.keepsPixels && source.codec === 'avc' ? pictureBitrateOf(source) : encoded;
  return Math.round(((picture + soundBitrate(source, plan)) * plan.durationMs) / 8000);
}
