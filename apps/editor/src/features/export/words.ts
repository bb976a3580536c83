import { MINUTE_MS, SECOND_MS } from '@video-stamp/model';
import type { TFunction } from 'i18next';
import { decimalText } from '../../i18n';

type Translate = TFunction<'exporting'>;

const UNITS = [
  ['GB', 1e9],
  ['MB', 1e6],
] as const;

export function sizeText(t: Translate, bytes: number): string {
  const [unit, size] = UNITS.find(([, least]) => bytes >= least) ?? (['kB', 1e3] as const);
  const amount = Math.max(1, bytes / size);
  return t(`size.${unit}`, { value: decimalText(amount.toFixed(amount < 10 && unit !== 'kB' ? 1 : 0)) });
}

export function timeLeftText(t: Translate, leftMs: number | null): string {
  if (leftMs === null) return t('left.unknown');
  if (leftMs > 1.5 * MINUTE_MS) return t('left.minutes', { count: Math.round(leftMs / MINUTE_MS) });
  const seconds = Math.max(1, Math.ceil(leftMs / SECOND_MS));
  // A long estimate wavers by a few seconds, which would only flicker.
  return t('left.seconds', { count: seconds > 20 ? Math.round(seconds / 5) * 5 : seconds });
}
