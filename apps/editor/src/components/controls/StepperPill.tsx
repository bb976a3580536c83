import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';

type Props = { label: string; valueText: string; less: ReactElement; more: ReactElement; style?: StyleProp<ViewStyle> };

/** A named value between the two buttons that step it. */
export function StepperPill({ label, valueText, less, more, style }: Props): ReactElement {
  const { raised } = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.pill, { backgroundColor: raised }, style]}>
      {less}
      <View style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text aria-live="polite" variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
      </View>
      {more}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  words: { flex: 1, alignItems: 'center' },
});
