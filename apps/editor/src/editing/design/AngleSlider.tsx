import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';

type Props = { label: string; value: number; stacked?: boolean; onChange(degrees: number): void; onSettle(): void };

/** A finger cannot pick out one degree in 360, and must be able to find a right angle. */
const STEP = 5;

export function AngleSlider(props: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Slider
      {...props}
      valueText={t('units.degrees', { value: Math.round(props.value) })}
      min={-180}
      max={180}
      step={STEP}
    />
  );
}
