import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../Icon';
import { ColourMixer } from './ColourMixer';
import { INKS, type InkName } from './inks';
import { Option } from './Option';
import { Sheet } from './Sheet';

type Props = {
  label: string;
  /** Six fit beside the free colour on the narrowest phones. */
  inks: readonly InkName[];
  /** `#rrggbb` or `#rrggbbaa`. */
  value: string | undefined;
  onChange(colour: string): void;
  /** Called when a choice is over: after a tap, or when the mixer closes. */
  onSettle?(): void;
};

/** A row of ready colours, ending in a way to mix any other. */
export function Swatches({ label, inks, value, onChange, onSettle }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const palette = usePalette();
  const [mixing, setMixing] = useState(false);
  const isFree = value !== undefined && !inks.some((name) => INKS[name] === value);
  const dot = (colour: string): ReactElement => (
    // The grey beneath shows through a colour that is not solid.
    <View style={[styles.dot, { backgroundColor: palette.outline }]}>
      <View style={[styles.dot, styles.ink, { backgroundColor: colour, borderColor: palette.outline }]} />
    </View>
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {inks.map((name) => (
        <Option
          key={name}
          label={t(`controls.inks.${name}`)}
          chosen={INKS[name] === value}
          onChoose={() => {
            onChange(INKS[name]);
            onSettle?.();
          }}
          bare
          style={styles.swatch}
        >
          {dot(INKS[name])}
        </Option>
      ))}
      <Option label={t('controls.otherColour')} chosen={isFree} onChoose={() => setMixing(true)} style={styles.swatch}>
        {isFree ? dot(value) : <Icon icon={Pipette} size="sm" />}
      </Option>
      {mixing && (
        <Sheet
          title={label}
          onClose={() => {
            setMixing(false);
            onSettle?.();
          }}
        >
          <ColourMixer initial={value ?? INKS.black} onChange={onChange} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  swatch: { width: TARGET, paddingHorizontal: 0 },
  dot: { width: space.xl, height: space.xl, borderRadius: radius.pill },
  ink: { borderWidth: 1 },
});
