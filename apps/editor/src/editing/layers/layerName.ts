import { designOf, type OverlayLayer } from '@video-stamp/model';
import type { TFunction } from 'i18next';

const oneLine = (text: string): string => text.trim().replace(/\s+/g, ' ');

export function layerName(t: TFunction<'editor'>, layer: OverlayLayer): string {
  if (layer.kind === 'timestamp') return t('layers.timestamp');
  if (layer.kind === 'sticker') return t(`layers.stickers.${layer.sticker}`);
  if (layer.kind === 'text') return t('layers.words', { text: oneLine(layer.text) });
  const words = designOf(layer).layers.find((part) => part.kind === 'text');
  return words ? t('layers.text', { text: oneLine(words.text) }) : t('layers.image');
}
