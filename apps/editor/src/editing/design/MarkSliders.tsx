import { SCALE_RANGE, type MarkPlacement } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';

type Props = {
  layer: MarkPlacement;
  stacked?: boolean;
  onChange(change: Partial<MarkPlacement>): void;
  onSettle(): void;
};

/** A mark's size, opacity and rotation, to go in a `Panel`. */
export function MarkSliders({ layer, stacked, onChange, onSettle }: Props): ReactElement {
  const { t } = useTranslation(['watermark', 'editor']);
  const percent = (label: string, key: 'scale' | 'opacity', range: { min: number; max: number }): ReactElement => {
    const value = Math.round(100 * layer[key]);
    return (
      <Slider
        stacked={stacked}
        label={label}
        value={value}
        valueText={t('editor:units.percent', { value })}
        min={100 * range.min}
        max={100 * range.max}
        onChange={(chosen) => onChange({ [key]: chosen / 100 })}
        onSettle={onSettle}
      />
    );
  };
  return (
    <>
      {percent(t('size'), 'scale', SCALE_RANGE)}
      {percent(t('opacity'), 'opacity', { min: 0, max: 1 })}
      <Slider
        stacked={stacked}
        label={t('rotation')}
        value={layer.rotationDeg}
        valueText={t('editor:units.degrees', { value: Math.round(layer.rotationDeg) })}
        min={-180}
        max={180}
        // A finger cannot pick out one degree in 360, and must be able to find a right angle.
        step={5}
        onChange={(rotationDeg) => onChange({ rotationDeg })}
        onSettle={onSettle}
      />
    </>
  );
}
