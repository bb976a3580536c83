import { deviceZone, readTypedTime, toTypedTime, type TypedTime } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/controls/DateTimeField';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/Text';
import type { BatchStore } from '../../editing/batch/BatchStore';
import { useTimeError } from '../../editing/useTimeError';
import { timeAt } from './timeAt';

type Props = { batch: BatchStore; index: number; onClose(): void };

/** Sets the time of one file. An estimate that is left untouched stays an estimate. */
export function TimeSheet({ batch, index, onClose }: Props): ReactElement {
  const { t } = useTranslation(['batch', 'common']);
  const { start, zone } = timeAt(batch, index);
  const [draft, setDraft] = useState<TypedTime | null>(null);
  const typed = draft ?? (start ? toTypedTime(start, zone, deviceZone) : { date: '', time: '' });
  const [nowMs] = useState(Date.now);
  const reading = draft && readTypedTime(draft, zone, deviceZone, nowMs);
  const field = useTimeError(
    { value: typed, onChange: setDraft },
    reading && 'fault' in reading ? reading.fault : null,
  );

  const finish = (): void => {
    if (reading && 'fault' in reading) return field.onSettle();
    if (reading) batch.setTime(index, reading.epochMs);
    onClose();
  };

  return (
    <Sheet dims title={t(`times.typeIn.${zone === 'gmt' ? zone : 'local'}`)} onClose={finish}>
      <Text tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {batch.files[index]?.name}
      </Text>
      {/* An error on leaving a field would move Cancel from under the finger. */}
      <DateTimeField {...field} onSettle={undefined} />
      <Button variant="quiet" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
}
