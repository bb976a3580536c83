import { ASPECTS, fitInside, sizeOfAspect } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Named } from '../../components/controls/Named';
import { Option } from '../../components/controls/Option';
import { Swatches } from '../../components/controls/Swatches';
import { Text } from '../../components/Text';
import { Panel } from '../../editing/Panel';
import { iconSize, radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { SlideshowStore } from './SlideshowStore';

const LETTERBOX_INKS = ['black', 'white', 'amber', 'red', 'green', 'blue'] as const;
const GLYPH = { width: iconSize.sm, height: iconSize.sm };

export const FramePanel = observer(function FramePanel({ store }: { store: SlideshowStore }): ReactElement {
  const { t } = useTranslation('slideshow');
  const palette = usePalette();
  const { aspect, letterboxColor } = store.settings;
  return (
    <Panel>
      <View role="radiogroup" aria-label={t('ratio')} style={styles.ratios}>
        {ASPECTS.map((each) => {
          const tone = each === aspect ? 'accentText' : 'text';
          const { width, height } = fitInside(sizeOfAspect(each), GLYPH);
          return (
            <Option
              key={each}
              label={t(`aspects.${each}`)}
              chosen={each === aspect}
              onChoose={() => store.set({ aspect: each })}
              style={styles.ratio}
            >
              <View style={[styles.glyph, { width, height, borderColor: palette[tone] }]} />
              <Text variant="label" tone={tone}>
                {t(`aspects.${each}`)}
              </Text>
            </Option>
          );
        })}
      </View>
      <Named name={t('letterbox')}>
        <Swatches
          label={t('letterbox')}
          inks={LETTERBOX_INKS}
          value={letterboxColor}
          onChange={(colour) => store.adjust({ letterboxColor: colour })}
          onSettle={store.editor.settle}
        />
      </Named>
    </Panel>
  );
});

const styles = StyleSheet.create({
  ratios: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  ratio: { flexGrow: 1, minWidth: '47%', flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  glyph: { borderWidth: 1.5, borderRadius: radius.picture / 2 },
});
