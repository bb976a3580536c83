import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type Props = { label: string; valueText: string; canGoBack: boolean; canGoOn: boolean; onStep(by: 1 | -1): void };

/** Moves a value by one frame at a time. */
export function Stepper({ label, valueText, canGoBack, canGoOn, onStep }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { raised } = usePalette();
  return (
    <View role="group" aria-label={label} style={[styles.pill, { backgroundColor: raised }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('step.back', { label })}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <View style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
      </View>
      <IconButton icon={ChevronRight} label={t('step.on', { label })} disabled={!canGoOn} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  words: { flex: 1, alignItems: 'center' },
});
