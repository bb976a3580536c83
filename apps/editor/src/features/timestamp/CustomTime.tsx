import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DateTimeField } from '../../components/controls/DateTimeField';
import type { TimestampStore } from './TimestampStore';
import { useTimeError } from '../../editing/useTimeError';

export const CustomTime = observer(function CustomTime({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { typed, reading, repeat } = stamp;
  const fault = reading && 'fault' in reading ? reading.fault : null;

  // Fields that were never filled are no mistake.
  const untouched = !stamp.start && typed.date === '' && typed.time === '';
  const field = useTimeError(
    { value: typed, onChange: stamp.type, onSettle: stamp.editor.settle },
    untouched ? null : fault,
  );
  return (
    <>
      <DateTimeField {...field} />
      {repeat && (
        <Banner
          kind="info"
          text={t(`twice.${repeat}`)}
          action={{ label: t(`switchFrom.${repeat}`), onPress: stamp.switchRepeat }}
        />
      )}
    </>
  );
});
