import { SIZE_PT_RANGE, STAMP_FONTS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Slider } from '../../components/controls/Slider';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FontSample } from './FontSample';
import type { TimestampStore } from './TimestampStore';

export const FontPanel = observer(function FontPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const palette = usePalette();
  const { style } = stamp;
  const sample = (stamp.hasTime && stamp.typed.time.slice(0, 'HH:mm'.length)) || t('fontSample');
  return (
    <Panel>
      <View role="radiogroup" aria-label={t('tools.font')} style={styles.fonts}>
        {STAMP_FONTS.map((font) => {
          const chosen = font === style.font;
          return (
            <Option
              key={font}
              label={t(`fonts.${font}`)}
              chosen={chosen}
              onChoose={() => stamp.setStyle({ font })}
              style={styles.font}
            >
              <FontSample font={font} text={sample} color={chosen ? palette.accentText : palette.text} />
              <Text variant="caption" tone={chosen ? 'accentText' : 'muted'}>
                {t(`fonts.${font}`)}
              </Text>
            </Option>
          );
        })}
      </View>
      <Slider
        label={t('size')}
        value={style.sizePt}
        valueText={String(style.sizePt)}
        {...SIZE_PT_RANGE}
        keyStep={2}
        onChange={(sizePt) => stamp.adjustStyle({ sizePt })}
        onSettle={stamp.editor.settle}
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  fonts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  font: { flexBasis: '30%', flexGrow: 1, paddingVertical: space.sm, paddingHorizontal: 0, borderRadius: radius.panel },
});
