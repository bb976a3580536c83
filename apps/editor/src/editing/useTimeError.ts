import type { TypedTime, TypedTimeFault } from '@video-stamp/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

type TimeError = { error?: { field: keyof TypedTime; text: string }; setTyping(typing: boolean): void };

/** The error to show beside a typed time. Half a time is no mistake while it is being typed. */
export function useTimeError(typed: TypedTime, fault: TypedTimeFault | null): TimeError {
  const { t } = useTranslation('timestamp');
  const [typing, setTyping] = useState(false);
  const unfinished = fault === 'no-date' || (fault === 'no-time' && typed.time.length < 'HH:mm:ss'.length);
  if (!fault || (typing && unfinished)) return { setTyping };
  const field = fault === 'no-time' || fault === 'skipped' ? 'time' : 'date';
  return { error: { field, text: t(`fault.${fault}`) }, setTyping };
}
