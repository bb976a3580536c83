import type { TypedTimeFault } from '@video-stamp/model';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeField } from '../components/controls/DateTimeField';

type Field = ComponentProps<typeof DateTimeField>;

/** Gives a `DateTimeField`'s props the error to show. Half a time is no mistake while it is being typed. */
export function useTimeError(
  { value, onChange, onSettle }: Omit<Field, 'error'>,
  fault: TypedTimeFault | null,
): Field & { onSettle(): void } {
  const { t } = useTranslation('timestamp');
  const [typing, setTyping] = useState(false);
  const unfinished = fault === 'no-date' || (fault === 'no-time' && value.time.length < 'HH:mm:ss'.length);
  const field = fault === 'no-time' || fault === 'skipped' ? 'time' : 'date';
  return {
    value,
    error: !fault || (typing && unfinished) ? undefined : { field, text: t(`fault.${fault}`) },
    onChange(next) {
      setTyping(true);
      onChange(next);
    },
    onSettle() {
      setTyping(false);
      onSettle?.();
    },
  };
}
