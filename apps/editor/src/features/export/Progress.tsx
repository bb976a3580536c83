import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateBack } from '../../components/DateBack';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Print } from '../../components/Print';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';
import { timeLeftText } from './words';

type Props = {
  title: string;
  progress: number;
  leftMs: number | null;
  /** What leaving the screen does to the export. */
  leaveText: string;
  onLeave(): void;
};

/** How far an export is. While it shows, the screen stays awake and leaving asks first. */
export function Progress({ title, progress, leftMs, leaveText, onLeave }: Props): ReactElement {
  const { t } = useTranslation('exporting');
  // A phone that falls asleep suspends the engine. The lock may have been refused, and then cannot be released.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(progress * 100);
  return (
    <>
      <Print
        accessible
        role="progressbar"
        aria-label={t('working')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.counter}
      >
        <View style={styles.readout}>
          <Text variant="eyebrow" style={styles.name}>
            {title}
          </Text>
          <DateBack text={String(percent).padStart(3, '_')} height={52} />
          <Text variant="title" style={styles.sign}>
            %
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${progress * 100}%` }]} />
        </View>
      </Print>
      <Text tone="muted" style={styles.left}>
        {timeLeftText(t, leftMs)}
      </Text>
      <LeaveGuard
        title={t('leave.title')}
        text={leaveText}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onLeave={onLeave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counter: { padding: space.lg, gap: space.lg },
  readout: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  name: { flex: 1, color: onStage.muted },
  sign: { color: onStage.accent },
  track: { height: space.xs, backgroundColor: onStage.hairline },
  bar: { height: '100%', backgroundColor: onStage.accent },
  left: { textAlign: 'center' },
});
