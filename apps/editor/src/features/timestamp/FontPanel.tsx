import { SIZE_PT_RANGE, STAMP_FONTS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../components/controls/Slider';
import { FontOption } from '../../editing/design/FontOption';
import { Panel } from '../../editing/Panel';
import { space } from '../../theme/tokens';
import type { TimestampStore } from './TimestampStore';

export const FontPanel = observer(function FontPanel({ stamp }: { stamp: TimestampStore }): ReactElement {
  const { t } = useTranslation('timestamp');
  const { style } = stamp;
  const sample = (stamp.hasTime && stamp.typed.time.slice(0, 'HH:mm'.length)) || t('fontSample');
  return (
    <Panel>
      <View role="radiogroup" aria-label={t('tools.font')} style={styles.fonts}>
        {STAMP_FONTS.map((font) => (
          <FontOption
            key={font}
            font={font}
            sample={sample}
            chosen={font === style.font}
            onChoose={() => stamp.setStyle({ font })}
            style={styles.font}
          />
        ))}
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
  font: { minWidth: '30%', flexGrow: 1, paddingHorizontal: space.xs },
});
