import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../Text';
import { RepeatButton } from './RepeatButton';

type Props = {
  words: { name: string; less: string; more: string };
  value: string;
  canStep(way: -1 | 1): boolean;
  onStep(way: -1 | 1): void;
  onSettle(): void;
};

/** A named value between a minus and a plus. */
export function Stepper({ words: { name, less, more }, value, canStep, onStep, onSettle }: Props): ReactElement {
  const { raised } = usePalette();
  return (
    <View role="group" aria-label={name} style={[styles.pill, { backgroundColor: raised }]}>
      <RepeatButton icon={Minus} label={less} disabled={!canStep(-1)} onStep={() => onStep(-1)} onSettle={onSettle} />
      <View style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        <Text role="status" variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      </View>
      <RepeatButton icon={Plus} label={more} disabled={!canStep(1)} onStep={() => onStep(1)} onSettle={onSettle} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  words: { flex: 1, alignItems: 'center' },
});
