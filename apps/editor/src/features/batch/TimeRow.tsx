import { deviceZone, formatMoment, STAMP_FORMATS } from '@video-stamp/model';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProjectPicture } from '../../components/projects/ProjectPicture';
import { useThumbnail } from '../../components/projects/thumbnails';
import { Text } from '../../components/Text';
import type { BatchStore } from '../../editing/batch/BatchStore';
import { useLanguage } from '../../i18n/language';
import { DISABLED_OPACITY, space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { usePalette } from '../../theme/usePalette';
import { timeAt } from './timeAt';

type Props = { batch: BatchStore; index: number; onSet(): void };

export const TimeRow = observer(function TimeRow({ batch, index, onSet }: Props): ReactElement {
  const { t } = useTranslation(['batch', 'timestamp']);
  const language = useLanguage();
  const large = useLargeText();
  const { hairline } = usePalette();
  const { name, source } = batch.files[index]!;
  const { capture, kind } = source.info;
  const thumbnail = useThumbnail(source.uri);
  const { leftOut } = batch.choicesAt(index);
  const { start, zone } = timeAt(batch, index);
  const doubt = batch.doubtAt(index);
  const origin = !doubt ? t('times.typed') : capture ? t(`timestamp:origin.${capture.source}`) : t('times.missing');
  return (
    <View role="listitem" style={[styles.row, large && styles.wraps, { borderColor: hairline }]}>
      <View style={[styles.picture, leftOut && styles.faded]}>
        <ProjectPicture thumbnail={thumbnail} kind={kind} />
      </View>
      <View accessible style={[styles.words, large && styles.wide]}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {start && <Text variant="caption">{formatMoment(start, STAMP_FORMATS[0], zone, deviceZone, language)}</Text>}
        <Text variant="caption" tone={leftOut ? 'muted' : doubt ? 'accentText' : 'good'}>
          {leftOut ? t('leftOut') : origin}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton icon={Pencil} label={t('times.set', { name })} onPress={onSet} />
        <IconButton
          icon={leftOut ? CirclePlus : CircleMinus}
          tone="muted"
          label={t(leftOut ? 'times.bringBack' : 'times.leave', { name })}
          onPress={() => batch.setLeftOut([index], !leftOut)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md, borderTopWidth: 1 },
  picture: { width: 56 },
  faded: { opacity: DISABLED_OPACITY },
  wraps: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  words: { flex: 1 },
  wide: { minWidth: '70%' },
  actions: { flexDirection: 'row', marginRight: -space.md },
});
