import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LeaveGuard } from '../../components/LeaveGuard';
import { ProgressReadout } from '../../components/ProgressReadout';
import { Text } from '../../components/Text';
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
  return (
    <>
      <ProgressReadout label={t('working')} title={title} progress={progress} />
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

const styles = StyleSheet.create({ left: { textAlign: 'center' } });
