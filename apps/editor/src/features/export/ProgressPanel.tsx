import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DateBack } from '../../components/DateBack';
import { Print } from '../../components/Print';
import { Text } from '../../components/Text';
import { onStage, space } from '../../theme/tokens';
import { Panel } from './Panel';
import { timeLeftText } from './words';

type Props = { progress: number; leftMs: number | null; onCancel(): void };

export function ProgressPanel({ progress, leftMs, onCancel }: Props): ReactElement {
  const { t } = useTranslation('exporting');
  const { t: common } = useTranslation();
  // A phone that falls asleep suspends the engine. The lock may have been refused, and then cannot be released.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(progress * 100);
  return (
    <Panel actions={<Button label={common('cancel')} onPress={onCancel} />}>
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
            {t('working')}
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
    </Panel>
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
