import { SCALE_RANGE, type MarkPlacement } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AngleSlider } from './AngleSlider';
import { ShareSlider } from './ShareSlider';

type Props = {
  layer: MarkPlacement;
  stacked?: boolean;
  onChange(change: Partial<MarkPlacement>): void;
  onSettle(): void;
};

/** A mark's size, opacity and rotation, to go in a `Panel`. */
export function MarkSliders({ layer, stacked, onChange, onSettle }: Props): ReactElement {
  const { t } = useTranslation('watermark');
  const shared = { stacked, onSettle };
  return (
    <>
      <ShareSlider
        {...shared}
        label={t('size')}
        value={layer.scale}
        range={SCALE_RANGE}
        onChange={(scale) => onChange({ scale })}
      />
      <ShareSlider
        {...shared}
        label={t('opacity')}
        value={layer.opacity}
        onChange={(opacity) => onChange({ opacity })}
      />
      <AngleSlider
        {...shared}
        label={t('rotation')}
        value={layer.rotationDeg}
        onChange={(rotationDeg) => onChange({ rotationDeg })}
      />
    </>
  );
}
