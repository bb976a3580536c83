import { LAYER_SIZE_RANGE } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';
import { Panel } from '../../editing/Panel';
import type { DesignerStore } from './DesignerStore';
import { NoLayers } from './NoLayers';

const WHOLE = { min: 0, max: 1 };

export const PlacePanel = observer(function PlacePanel({ designer }: { designer: DesignerStore }): ReactElement {
  const { t } = useTranslation(['designer', 'editor']);
  const { chosen } = designer;
  if (!chosen) return <NoLayers />;
  const share = (key: 'size' | 'x' | 'y', { min, max }: typeof WHOLE): ReactElement => {
    const value = Math.round(chosen.layer[key] * 100);
    return (
      <Slider
        label={t(`place.${key}`)}
        value={value}
        valueText={t('editor:units.percent', { value })}
        min={min * 100}
        max={max * 100}
        onChange={(percent) => designer.adjustPose(chosen, { [key]: percent / 100 })}
        onSettle={designer.settle}
      />
    );
  };
  const degrees = Math.round(chosen.layer.rotationDeg);
  return (
    <Panel>
      {share('size', LAYER_SIZE_RANGE)}
      <Slider
        label={t('place.rotation')}
        value={degrees}
        valueText={t('editor:units.degrees', { value: degrees })}
        min={-180}
        max={180}
        step={5}
        onChange={(rotationDeg) => designer.adjustPose(chosen, { rotationDeg })}
        onSettle={designer.settle}
      />
      {share('x', WHOLE)}
      {share('y', WHOLE)}
    </Panel>
  );
});
