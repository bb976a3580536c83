import { isBlank, type Sketch, type SketchLayer } from '@video-stamp/model';
import { useTranslation } from 'react-i18next';
import { oneLine } from '../../editing/layers/layerName';

/** A text goes by its words. Images are numbered in the order that they were added. */
export function useLayerName({ layers }: Sketch, { id, layer }: SketchLayer): string {
  const { t } = useTranslation('designer');
  if (layer.kind === 'text') return isBlank(layer) ? t('layers.blank') : oneLine(layer.text);
  return t('layers.image', { number: layers.filter((each) => each.layer.kind === 'image' && each.id <= id).length });
}
