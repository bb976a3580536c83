import { CLOCK_ZONES, clockScope, hasCameraClock, SHIFT_UNITS, type CaptureTime } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { DateTimeField } from '../../components/controls/DateTimeField';
import { FieldError } from '../../components/controls/FieldBox';
import { Named } from '../../components/controls/Named';
import { Sheet } from '../../components/controls/Sheet';
import { TextField } from '../../components/controls/TextField';
import { Text } from '../../components/Text';
import { useTimeError } from '../../editing/useTimeError';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { ClockForm } from './ClockForm';
import type { TimestampStore } from './TimestampStore';

const UNITS_KNOWN = { day: 1, minute: 3, second: 4 };

type Props = { stamp: TimestampStore; /** As it was read from the file. */ capture: CaptureTime; onClose(): void };

/** Corrects a camera's clock. All that is done here is one step to undo. */
export const ClockSheet = observer(function ClockSheet({ stamp, capture, onClose }: Props): ReactElement {
  const { t } = useTranslation(['timestamp', 'batch']);
  const large = useLargeText();
  const { batch } = stamp.editor;
  const [form] = useState(() => new ClockForm(stamp.editor, capture, stamp.style.zone));
  const { draft, amount, time } = form;
  const { precision } = capture.moment;
  const fault = draft && 'fault' in draft.reading ? draft.reading.fault : null;
  const timeFault = draft?.time && fault !== 'no-amount' ? fault : null;
  const timeField = useTimeError({ value: time, onChange: (next) => form.typeTime(next) }, timeFault);
  const amountError = draft?.amount && fault ? t(`fault.${fault}`) : undefined;
  const close = (): void => {
    stamp.editor.settle();
    onClose();
  };
  return (
    <Sheet title={t('clock.title')} onClose={close}>
      {batch && (
        <Text variant="caption" tone="accentText">
          {t(`batch:shiftFor.${clockScope(batch.choices.adjustments, batch.scope)}`)}
        </Text>
      )}
      {precision !== 'day' && (
        <Named name={t(`clock.trueTime.${stamp.style.zone}`)}>
          <DateTimeField {...timeField} />
        </Named>
      )}
      <Named name={t(precision === 'day' ? 'clock.shiftDay' : 'clock.shift')}>
        <View style={styles.row}>
          {SHIFT_UNITS.slice(0, UNITS_KNOWN[precision]).map((unit) => (
            <View key={unit} style={large ? styles.half : styles.quarter}>
              <TextField
                narrow
                label={t(`clock.units.${unit}`)}
                placeholder="0"
                inputMode="numeric"
                selectTextOnFocus
                value={amount[unit]}
                invalid={amountError !== undefined && amount[unit] !== ''}
                onChange={(text) => form.typeAmount({ ...amount, [unit]: text })}
              />
            </View>
          ))}
        </View>
        <FieldError error={amountError} />
        <View style={styles.ways}>
          <View style={styles.direction}>
            <Choice
              label={t('clock.shift')}
              options={(['earlier', 'later'] as const).map((value) => ({
                value,
                label: t(`clock.direction.${value}`),
              }))}
              value={amount.direction}
              onChange={(direction) => form.typeAmount({ ...amount, direction })}
            />
          </View>
          <Button compact variant="quiet" label={t('clock.reset')} onPress={form.reset} />
        </View>
      </Named>
      {hasCameraClock(capture) && (
        <Named name={t('clock.setTo')}>
          <Choice
            label={t('clock.setTo')}
            options={(['read', ...CLOCK_ZONES] as const).map((value) => ({
              value,
              label: t(`clock.zones.${value}`),
            }))}
            value={form.fix.zone ?? 'read'}
            onChange={(zone) => form.setZone(zone === 'read' ? undefined : zone)}
          />
        </Named>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  quarter: { flex: 1 },
  half: { flexBasis: '40%', flexGrow: 1 },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  direction: { flexGrow: 1, maxWidth: '100%' },
});
