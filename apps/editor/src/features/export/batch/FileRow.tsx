import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space, TARGET } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import type { BatchExportStore } from './BatchExportStore';
import { remarksOf } from './report';
import type { Line } from './Row';

const LOOKS = {
  running: { icon: CircleDashed, tone: 'accentText' },
  unsure: { icon: CircleAlert, tone: 'accentText' },
  failed: { icon: CircleAlert, tone: 'danger' },
  waiting: { icon: CircleDashed, tone: 'muted' },
  done: { icon: CircleCheck, tone: 'good' },
  'left-out': { icon: CircleMinus, tone: 'muted' },
} as const;

export const FileRow = observer(function FileRow({
  line,
  store,
}: {
  line: Line;
  store: BatchExportStore;
}): ReactElement {
  const { t } = useTranslation('batchExport');
  const palette = usePalette();
  const { row, phase, percent, stored } = line;
  const { item } = row;
  const { icon, tone } = LOOKS[phase];
  const remarks = phase === 'unsure' ? [t('unsure')] : phase === 'failed' || phase === 'done' ? remarksOf(row) : [];
  return (
    <View role="listitem" style={[styles.row, { borderColor: palette.hairline }]}>
      <Icon icon={icon} size="sm" tone={tone} />
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {stored.outputName ?? item.name}
        </Text>
        {remarks.map((text) => (
          <Text key={text} variant="caption" tone={phase === 'failed' ? 'danger' : 'muted'}>
            {text}
          </Text>
        ))}
      </View>
      {phase === 'unsure' ? (
        <IconButton
          icon={Download}
          label={t('saveAgain', { name: item.name })}
          disabled={store.activity !== null}
          onPress={() => void store.save(store.batch.tasks.filter((each) => each === row))}
        />
      ) : (
        <Text variant="caption" tone={tone}>
          {t(`status.${phase}`, { percent })}
        </Text>
      )}
      {phase === 'running' && <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 2 },
});
