import { designOf, type OverlayLayer } from '@video-stamp/model';
import type { TFunction } from 'i18next';

export const oneLine = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** The first text that an overlay shows, on one line. */
export function wordsOf(layer: OverlayLayer): string | undefined {
  if (layer.kind === 'timestamp' || layer.kind === 'sticker') return undefined;
  const words = designOf(layer).layers.find((part) => part.kind === 'text');
  return words && oneLine(words.text);
}

export function layerName(t: TFunction<'editor'>, layer: OverlayLayer): string {
  if (layer.kind === 'timestamp') return t('layers.timestamp');
  if (layer.kind === 'sticker') return t(`layers.stickers.${layer.sticker}`);
  const text = wordsOf(layer);
  return text === undefined ? t('layers.image') : t(layer.kind === 'text' ? 'layers.words' : 'layers.text', { text });
}
