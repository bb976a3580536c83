import { ANCHORS, type Anchor } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { pad } from './pad';

/** The nine anchors, laid out as they lie on the picture. */
export function AnchorGrid({ value, onChange }: { value: Anchor; onChange(anchor: Anchor): void }): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('position.anchor')} style={pad.grid}>
      <View style={[pad.ground, styles.print, { backgroundColor: palette.raised }]} />
      {ANCHORS.map((anchor) => (
        <Option
          key={anchor}
          bare
          label={t(`position.anchors.${anchor}`)}
          chosen={anchor === value}
          onChoose={() => onChange(anchor)}
          style={[pad.cell, styles.print]}
        >
          <View
            style={[
              styles.mark,
              anchor === value
                ? { width: space.lg, backgroundColor: palette.accentText }
                : { width: space.xs, backgroundColor: palette.muted },
            ]}
          />
        </Option>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { borderRadius: radius.panel },
  mark: { height: space.xs, borderRadius: radius.pill },
});
