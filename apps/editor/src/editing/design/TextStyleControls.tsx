import { isDarkInk, MARK_FONTS, type TextStyle } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INKS, TEXT_INKS } from '../../components/controls/inks';
import { Swatches } from '../../components/controls/Swatches';
import { Toggle } from '../../components/controls/Toggle';
import { space } from '../../theme/tokens';
import { Strip } from '../Strip';
import { FontOption } from './FontOption';

const OUTLINE_INKS = ['black', 'white', 'amber', 'red', 'green', 'blue'] as const;

type Props = {
  style: TextStyle;
  /** Called with the whole style at every change, also all through a move in the colour mixer. */
  onChange(style: TextStyle): void;
  /** Called when a step is over. */
  onSettle?(): void;
};

/** The rows that style a text, to go in a `Panel`. */
export function TextStyleControls({ style, onChange, onSettle }: Props): ReactElement {
  const { t } = useTranslation('designer');
  // The two fonts before the chosen one stay in view.
  const startAt = (MARK_FONTS.indexOf(style.font) - 2) / MARK_FONTS.length;
  const step = (change: Partial<TextStyle>): void => {
    onChange({ ...style, ...change });
    onSettle?.();
  };
  const legibleOutline = isDarkInk(style.color) ? INKS.white : INKS.black;
  return (
    <>
      <Strip label={t('style.font')} startAt={startAt}>
        {MARK_FONTS.map((font) => (
          <FontOption
            key={font}
            font={font}
            sample={t('style.sample')}
            chosen={font === style.font}
            onChoose={() => step({ font })}
            style={styles.font}
          />
        ))}
      </Strip>
      <Swatches
        label={t('style.colour')}
        inks={TEXT_INKS}
        value={style.color}
        onChange={(color) => onChange({ ...style, color })}
        onSettle={onSettle}
      />
      <View style={styles.pair}>
        <View style={styles.half}>
          <Toggle
            label={t('style.outline')}
            value={style.outlineColor !== undefined}
            onChange={(on) => step({ outlineColor: on ? legibleOutline : undefined })}
          />
        </View>
        <View style={styles.half}>
          <Toggle label={t('style.shadow')} value={style.shadow} onChange={(shadow) => step({ shadow })} />
        </View>
      </View>
      {style.outlineColor !== undefined && (
        <Swatches
          label={t('style.outlineColour')}
          inks={OUTLINE_INKS}
          value={style.outlineColor}
          onChange={(outlineColor) => onChange({ ...style, outlineColor })}
          onSettle={onSettle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  font: { minWidth: space.xxl + space.lg, paddingHorizontal: space.sm, paddingVertical: space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  half: { flexGrow: 1, maxWidth: '100%' },
});
