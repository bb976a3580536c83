import { deviceZone, formatMoment, isPreset, PRESET_FORMATS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORMAT_NAMES } from '../../components/controls/formatNames';
import { Option } from '../../components/controls/Option';
import { PatternSheet } from '../../components/controls/PatternSheet';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { space, TARGET } from '../../theme/tokens';
import type { TimestampStore } from './TimestampStore';

type RowProps = { name: string; sample: string; chosen: boolean; onChoose(): void };

function FormatRow({ name, sample, chosen, onChoose }: RowProps): ReactElement {
  const { t } = useTranslation('timestamp');
  return (
    <Option bare label={t('formatOption', { name, sample })} chosen={chosen} onChoose={onChoose} style={styles.row}>
      <Text tone={chosen ? 'accentText' : 'text'} style={styles.sample}>
        {sample}
      </Text>
      <Text variant="caption" tone={chosen ? 'accentText' : 'muted'}>
        {name}
      </Text>
    </Option>
  );
}

export const FormatPanel = observer(function FormatPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const language = useLanguage();
  const [writing, setWriting] = useState(false);
  const { start, style } = stamp;
  const sampleOf = (format: string): string =>
    start ? formatMoment(start, format, style.zone, deviceZone, language) : format;
  const isOwn = !isPreset(style.format);
  return (
    <View role="radiogroup" aria-label={t('tools.format')} style={styles.list}>
      {PRESET_FORMATS.map((format) => (
        <FormatRow
          key={format}
          name={t(`formats.${FORMAT_NAMES[format]}`)}
          sample={sampleOf(format)}
          chosen={format === style.format}
          onChoose={() => stamp.setStyle({ format })}
        />
      ))}
      <FormatRow
        name={t('pattern.title')}
        sample={isOwn ? sampleOf(style.format) : t('pattern.write')}
        chosen={isOwn}
        onChoose={() => setWriting(true)}
      />
      {writing && (
        <PatternSheet
          format={style.format}
          example={start}
          zone={style.zone}
          onChange={(format) => stamp.adjustStyle({ format })}
          onClose={() => {
            stamp.editor.settle();
            setWriting(false);
          }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'space-evenly', marginHorizontal: -space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.xs,
    borderRadius: TARGET / 2,
  },
  sample: { flexShrink: 1 },
});
