import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onStage, space } from '../theme/tokens';
import { DateBack } from './DateBack';
import { Print } from './Print';
import { Text } from './Text';

type Props = {
  /** What a screen reader calls it. */
  label: string;
  title?: string;
  /** From 0 to 1. */
  progress: number;
};

/** How far some work is, as a date back would show it. */
export function ProgressReadout({ label, title, progress }: Props): ReactElement {
  const percent = Math.floor(progress * 100);
  return (
    <Print
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.counter}
    >
      <View style={styles.readout}>
        <Text variant="eyebrow" style={styles.title}>
          {title}
        </Text>
        <View style={styles.digits}>
          <DateBack text={String(percent).padStart(3, '_')} height={52} />
          <Text variant="title" maxFontSizeMultiplier={1} style={styles.sign}>
            %
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${progress * 100}%` }]} />
      </View>
    </Print>
  );
}

const styles = StyleSheet.create({
  counter: { minWidth: 192, padding: space.lg, gap: space.lg },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.sm },
  title: { flexShrink: 1, color: onStage.muted },
  digits: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginLeft: 'auto' },
  sign: { color: onStage.accent },
  track: { height: space.xs, backgroundColor: onStage.hairline },
  bar: { height: '100%', backgroundColor: onStage.accent },
});
