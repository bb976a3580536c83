import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DateTimeField } from '../../components/controls/DateTimeField';
import type { TimestampStore } from './TimestampStore';

export const CustomTime = observer(function CustomTime({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const [typing, setTyping] = useState(false);
  const { typed, reading } = stamp;
  const fault = reading && 'fault' in reading ? reading.fault : null;

  // Half a time is no mistake while it is being typed, and neither are fields that were never filled.
  const unfinished = fault === 'no-date' || (fault === 'no-time' && typed.time.length < 'HH:mm:ss'.length);
  const untouched = !stamp.start && typed.date === '' && typed.time === '';
  const field = fault === 'no-time' || fault === 'skipped' ? 'time' : 'date';
  return (
    <>
      <DateTimeField
        value={typed}
        error={fault && !untouched && !(typing && unfinished) ? { field, text: t(`fault.${fault}`) } : undefined}
        onChange={(next) => {
          setTyping(true);
          stamp.type(next);
        }}
        onSettle={() => {
          setTyping(false);
          stamp.editor.settle();
        }}
      />
      {reading && 'twice' in reading && reading.twice && <Banner kind="info" text={t('twice')} />}
    </>
  );
});
