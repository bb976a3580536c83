import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperPill } from '../../components/controls/StepperPill';
import { IconButton } from '../../components/IconButton';

type Props = { label: string; valueText: string; canGoBack: boolean; canGoOn: boolean; onStep(by: 1 | -1): void };

/** Moves a value by one frame at a time. */
export function Stepper({ label, valueText, canGoBack, canGoOn, onStep }: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <StepperPill
      label={label}
      valueText={valueText}
      less={
        <IconButton
          icon={ChevronLeft}
          label={t('step.back', { label })}
          disabled={!canGoBack}
          onPress={() => onStep(-1)}
        />
      }
      more={
        <IconButton icon={ChevronRight} label={t('step.on', { label })} disabled={!canGoOn} onPress={() => onStep(1)} />
      }
    />
  );
}
