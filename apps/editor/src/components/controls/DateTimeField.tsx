import { punctuateTime, type TypedTime } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { DateField } from './DateField';
import { FieldError } from './FieldBox';
import { TextField } from './TextField';

type Props = {
  value: TypedTime;
  error?: { field: keyof TypedTime; text: string };
  onChange(value: TypedTime): void;
  onSettle?(): void;
};

/** A clock face in no zone. The day comes from the system's calendar; the time is typed, as no picker has seconds. */
export function DateTimeField({ value, error, onChange, onSettle }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const large = useLargeText();
  return (
    <View>
      <View style={[styles.fields, !large && styles.row]}>
        <View style={!large && styles.date}>
          <DateField
            label={t('controls.date')}
            value={value.date}
            invalid={error?.field === 'date'}
            onChange={(date) => onChange({ ...value, date })}
            onSettle={onSettle}
          />
        </View>
        <View style={!large && styles.time}>
          <TextField
            label={t('controls.time')}
            placeholder={t('controls.timePlaceholder')}
            inputMode="numeric"
            selectTextOnFocus
            value={value.time}
            invalid={error?.field === 'time'}
            onChange={(time) => onChange({ ...value, time: punctuateTime(time) })}
            onSettle={onSettle}
          />
        </View>
      </View>
      <FieldError error={error?.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  row: { flexDirection: 'row' },
  date: { flex: 7 },
  time: { flex: 5 },
});
