import { GRID_SPACING_RANGE, REPEAT_MODES } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/controls/Choice';
import { Slider } from '../../components/controls/Slider';
import { Toggle } from '../../components/controls/Toggle';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import type { WatermarkStore } from './WatermarkStore';

export const RepeatPanel = observer(function RepeatPanel({ mark }: { mark: WatermarkStore }): ReactElement | null {
  const { t } = useTranslation('watermark');
  const { layer } = mark;
  if (!layer) return null;
  return (
    <View style={styles.panel}>
      <Choice
        label={t('tools.repeat')}
        options={REPEAT_MODES.map((value) => ({ value, label: t(`repeat.${value}`) }))}
        value={layer.repeat}
        onChange={(repeat) => mark.set({ repeat })}
      />
      {layer.repeat === 'grid' ? (
        <View>
          <Slider
            stacked
            label={t('spacing')}
            value={layer.gridSpacing}
            valueText={t('pixels', { value: layer.gridSpacing })}
            {...GRID_SPACING_RANGE}
            onChange={(gridSpacing) => mark.adjust({ gridSpacing })}
            onSettle={mark.editor.settle}
          />
          <Toggle label={t('stagger')} value={layer.stagger} onChange={(stagger) => mark.set({ stagger })} />
        </View>
      ) : (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('onceHint')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.lg, paddingVertical: space.sm },
  hint: { textAlign: 'center' },
});
