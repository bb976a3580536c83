import { MINUTE_MS, SECOND_MS } from '@video-stamp/model';
import { decimalText, i18n } from '.';

/** A point in a clip to a hundredth of a second, which tells frames apart: `1:03.20`. */
export function pointText(ms: number): string {
  const rounded = Math.round(ms / 10) * 10;
  const seconds = ((rounded % MINUTE_MS) / SECOND_MS).toFixed(2).padStart(5, '0');
  return `${Math.floor(rounded / MINUTE_MS)}:${decimalText(seconds)}`;
}

/** How long something lasts: `2.5 s`, or `1 min 3 s`. */
export function lengthText(ms: number): string {
  if (ms < MINUTE_MS)
    return i18n.t('video:length.seconds', { seconds: decimalText(Number((ms / SECOND_MS).toFixed(2))) });
  const seconds = Math.round(ms / SECOND_MS);
  return i18n.t('video:length.minutes', { minutes: Math.floor(seconds / 60), seconds: seconds % 60 });
}
