import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';

type Props = { label: string; valueText: string; less: ReactElement; more: ReactElement };

/** A named value between the two buttons that step it. */
export function StepperPill({ label, valueText, less, more }: Props): ReactElement {
  const { raised } = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.pill, { backgroundColor: raised }]}>
      {less}
      <View style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        <Text aria-live="polite" variant="label" numberOfLines={1} adjustsFontSizeToFit>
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
