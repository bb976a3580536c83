import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { TARGET, typography } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';
import type { DateFieldProps } from './DateField.types';
import { FieldBox } from './FieldBox';
import { Sheet } from './Sheet';

// The pickers speak in instants. Noon on the device's clock is safely inside the day in every zone.
const noonOf = (day: string): Date => (day ? new Date(`${day}T12:00:00`) : new Date());

const dayOf = (date: Date): string =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField({ label, value, invalid, onChange, onSettle }: DateFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const shown = value || t('controls.chooseDate');
  const close = (): void => {
    setOpen(false);
    onSettle?.();
  };
  const show = (): void => {
    setOpen(true);
    // As a component, Android's dialog would jump back to `value` at every render.
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        value: noonOf(value),
        onValueChange: (_, date) => {
          onChange(dayOf(date));
          close();
        },
        onDismiss: close,
      });
  };
  const calendar = Platform.OS === 'ios' && (
    <Sheet title={label} onClose={close}>
      <DateTimePicker
        display="inline"
        locale={language}
        accentColor={palette.accentText}
        value={noonOf(value)}
        onValueChange={(_, date) => onChange(dayOf(date))}
        style={styles.calendar}
      />
    </Sheet>
  );
  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={shown} onPress={show}>
        {({ pressed }) => (
          <FieldBox label={label} focused={open || pressed} invalid={invalid}>
            <Text tone={value ? 'text' : 'muted'} style={styles.day}>
              {shown}
            </Text>
          </FieldBox>
        )}
      </Pressable>
      {open && calendar}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, paddingVertical: (TARGET - typography.body.lineHeight) / 2 },
  calendar: { alignSelf: 'center' },
});
