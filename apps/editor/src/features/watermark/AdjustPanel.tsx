import { SCALE_RANGE, type WatermarkLayer } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';
import { Panel } from '../../editing/Panel';
import type { WatermarkStore } from './WatermarkStore';

export function AdjustPanel({ mark, layer }: { mark: WatermarkStore; layer: WatermarkLayer }): ReactElement {
  const { t } = useTranslation(['watermark', 'editor']);
  const percent = (label: string, key: 'scale' | 'opacity', range: { min: number; max: number }): ReactElement => {
    const value = Math.round(100 * layer[key]);
    return (
      <Slider
        stacked
        label={label}
        value={value}
        valueText={t('editor:units.percent', { value })}
        min={100 * range.min}
        max={100 * range.max}
        onChange={(chosen) => mark.adjust({ [key]: chosen / 100 })}
        onSettle={mark.editor.settle}
      />
    );
  };
  return (
    <Panel>
      {percent(t('size'), 'scale', SCALE_RANGE)}
      {percent(t('opacity'), 'opacity', { min: 0, max: 1 })}
      <Slider
        stacked
        label={t('rotation')}
        value={layer.rotationDeg}
        valueText={t('editor:units.degrees', { value: Math.round(layer.rotationDeg) })}
        min={-180}
        max={180}
        // A finger cannot pick out one degree in 360, and must be able to find a right angle.
        step={5}
        onChange={(rotationDeg) => mark.adjust({ rotationDeg })}
        onSettle={mark.editor.settle}
      />
    </Panel>
  );
}
