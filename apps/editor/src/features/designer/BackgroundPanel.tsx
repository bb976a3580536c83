import { BACKGROUNDS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/controls/Choice';
import { Named } from '../../components/controls/Named';
import { Swatches } from '../../components/controls/Swatches';
import { Note } from '../../editing/Note';
import { space } from '../../theme/tokens';
import type { DesignerStore } from './DesignerStore';

const PLATE_INKS = ['black', 'smoke', 'white', 'amber', 'red', 'blue'] as const;

export const BackgroundPanel = observer(function BackgroundPanel({
  designer,
}: {
  designer: DesignerStore;
}): ReactElement {
  const { t } = useTranslation('designer');
  const { sketch } = designer;
  const { background, bgColors } = sketch;
  const colours = (label: string, at: 0 | 1): ReactElement => (
    <Named name={label}>
      <Swatches
        label={label}
        inks={PLATE_INKS}
        value={bgColors[at]}
        onChange={(colour) =>
          designer.adjust({ ...sketch, bgColors: at === 0 ? [colour, bgColors[1]] : [bgColors[0], colour] })
        }
        onSettle={designer.settle}
      />
    </Named>
  );
  return (
    <View style={styles.rows}>
      <Choice
        label={t('tools.background')}
        options={BACKGROUNDS.map((value) => ({ value, label: t(`background.kinds.${value}`) }))}
        value={background}
        onChange={(chosen) => designer.apply({ ...sketch, background: chosen })}
      />
      {background === 'none' || background === 'blur' ? (
        <Note text={t(`background.hints.${background}`)} />
      ) : (
        colours(t(background === 'solid' ? 'background.colour' : 'background.from'), 0)
      )}
      {background === 'gradient' && colours(t('background.to'), 1)}
    </View>
  );
});

// The rows start at the top, so that the choice stays under the finger as rows come and go.
const styles = StyleSheet.create({ rows: { gap: space.md, paddingTop: space.sm } });
