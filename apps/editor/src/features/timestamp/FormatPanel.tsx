import { deviceZone, formatMoment, ISO_FORMAT, STAMP_FORMATS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import type { TimestampStore } from './TimestampStore';

/** 05/03 and 03/05 look alike, so each sample also says its order. */
const NAMES = {
  'yyyy-MM-dd HH:mm:ss': 'yearFirst',
  'dd/MM/yyyy HH:mm': 'dayFirst',
  'MM/dd/yyyy hh:mm a': 'monthFirst',
  'd MMM yyyy HH:mm': 'monthName',
  [ISO_FORMAT]: 'iso',
} as const;

export const FormatPanel = observer(function FormatPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { start, style } = stamp;
  return (
    <View role="radiogroup" aria-label={t('tools.format')} style={styles.list}>
      {STAMP_FORMATS.map((format) => {
        const chosen = format === style.format;
        const sample = start ? formatMoment(start, format, style.zone, deviceZone) : format;
        const name = t(`formats.${NAMES[format]}`);
        return (
          <Option
            key={format}
            bare
            label={t('formatOption', { name, sample })}
            chosen={chosen}
            onChoose={() => stamp.setStyle({ format })}
            style={styles.row}
          >
            <Text tone={chosen ? 'accentText' : 'text'} style={styles.sample}>
              {sample}
            </Text>
            <Text variant="caption" tone={chosen ? 'accentText' : 'muted'}>
              {name}
            </Text>
          </Option>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'space-evenly', marginHorizontal: -space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  sample: { flex: 1 },
});
