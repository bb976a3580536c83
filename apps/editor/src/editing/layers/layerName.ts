import { designOf, type OverlayLayer } from '@video-stamp/model';
import type { TFunction } from 'i18next';

export function layerName(t: TFunction<'editor'>, layer: OverlayLayer): string {
  if (layer.kind === 'timestamp') return t('layers.timestamp');
  const words = designOf(layer).layers.find((part) => part.kind === 'text');
  return words ? t('layers.text', { text: words.text.trim().replace(/\s+/g, ' ') }) : t('layers.image');
}
