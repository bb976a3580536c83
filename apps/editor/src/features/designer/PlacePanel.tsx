import { LAYER_SIZE_RANGE, type LayerPose, type SketchLayer } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AngleSlider } from '../../editing/design/AngleSlider';
import { ShareSlider } from '../../editing/design/ShareSlider';
import { Panel } from '../../editing/Panel';
import type { DesignerStore } from './DesignerStore';

type Props = { designer: DesignerStore; chosen: SketchLayer };

export const PlacePanel = observer(function PlacePanel({ designer, chosen }: Props): ReactElement {
  const { t } = useTranslation('designer');

  const sliderOf = (key: keyof LayerPose): { value: number; onChange(value: number): void; onSettle(): void } => ({
    value: chosen.layer[key],
    onChange: (value) => designer.adjustPose(chosen, { [key]: value }),
    onSettle: designer.settle,
  });
  return (
    <Panel>
      <ShareSlider label={t('place.size')} range={LAYER_SIZE_RANGE} {...sliderOf('size')} />
      <AngleSlider label={t('place.rotation')} {...sliderOf('rotationDeg')} />
      <ShareSlider label={t('place.x')} {...sliderOf('x')} />
      <ShareSlider label={t('place.y')} {...sliderOf('y')} />
    </Panel>
  );
});
