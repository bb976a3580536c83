import { CLOCK_ZONES, clockScope, hasCameraClock, SHIFT_UNITS, type CaptureTime } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { DateTimeField } from '../../components/controls/DateTimeField';
import { FieldError } from '../../components/controls/FieldBox';
import { Sheet } from '../../components/controls/Sheet';
import { TextField } from '../../components/controls/TextField';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { ClockForm } from './ClockForm';
import type { TimestampStore } from './TimestampStore';
import { useTimeError } from '../../editing/useTimeError';

const UNITS_KNOWN = { day: 1, minute: 3, second: 4 };

const Group = ({ name, children }: { name: string; children: ReactNode }): ReactElement => (
  <View style={styles.group}>
    <Text variant="eyebrow" tone="muted">
      {name}
    </Text>
    {children}
  </View>
);

type Props = { stamp: TimestampStore; /** As it was read from the file. */ capture: CaptureTime; onClose(): void };

/** Corrects a camera's clock. All that is done here is one step to undo. */
export const ClockSheet = observer(function ClockSheet({ stamp, capture, onClose }: Props): ReactElement {
  const { t } = useTranslation(['timestamp', 'batch']);
  const { batch } = stamp.editor;
  const [form] = useState(() => new ClockForm(stamp.editor, capture, stamp.style.zone));
  const { draft, amount, time } = form;
  const { precision } = capture.moment;
  const fault = draft && 'fault' in draft.reading ? draft.reading.fault : null;
  const { error, setTyping } = useTimeError(time, draft?.time && fault !== 'no-amount' ? fault : null);
  const amountError = draft?.amount && fault ? t(`fault.${fault}`) : undefined;
  const close = (): void => {
    stamp.editor.settle();
    onClose();
  };
  return (
    <Sheet title={t('clock.title')} onClose={close}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
        {batch && (
          <Text variant="caption" tone="accentText">
            {t(`batch:shiftFor.${clockScope(batch.choices.adjustments, batch.scope)}`)}
          </Text>
        )}
        {precision !== 'day' && (
          <Group name={t(`clock.trueTime.${stamp.style.zone}`)}>
            <DateTimeField
              value={time}
              error={error}
              onChange={(next) => {
                setTyping(true);
                form.typeTime(next);
              }}
              onSettle={() => setTyping(false)}
            />
          </Group>
        )}
        <Group name={t(precision === 'day' ? 'clock.shiftDay' : 'clock.shift')}>
          <View style={styles.row}>
            {SHIFT_UNITS.slice(0, UNITS_KNOWN[precision]).map((unit) => (
              <View key={unit} style={unit === 'days' ? styles.days : styles.fill}>
                <TextField
                  label={t(`clock.symbols.${unit}`)}
                  aria-label={t(`clock.units.${unit}`)}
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
          <View style={styles.row}>
            <View style={styles.fill}>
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
        </Group>
        {hasCameraClock(capture) && (
          <Group name={t('clock.setTo')}>
            <Choice
              label={t('clock.setTo')}
              options={(['read', ...CLOCK_ZONES] as const).map((value) => ({
                value,
                label: t(`clock.zones.${value}`),
              }))}
              value={form.fix.zone ?? 'read'}
              onChange={(zone) => form.setZone(zone === 'read' ? undefined : zone)}
            />
          </Group>
        )}
      </ScrollView>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  groups: { gap: space.md },
  group: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  days: { flex: 1.3 },
});
