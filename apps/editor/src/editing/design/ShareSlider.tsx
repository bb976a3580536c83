import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';

type Props = {
  label: string;
  /** From 0 to 1, as is `range`. */
  value: number;
  range?: { min: number; max: number };
  stacked?: boolean;
  onChange(value: number): void;
  onSettle(): void;
};

/** A fraction, set in whole percent. */
export function ShareSlider({ value, range = { min: 0, max: 1 }, onChange, ...slider }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const percent = Math.round(100 * value);
  return (
    <Slider
      {...slider}
      value={percent}
      valueText={t('units.percent', { value: percent })}
      min={100 * range.min}
      max={100 * range.max}
      onChange={(to) => onChange(to / 100)}
    />
  );
}
