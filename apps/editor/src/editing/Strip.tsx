import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

type Props = {
  label: string;
  /** Options that stay chosen, or plain buttons. */
  role?: 'radiogroup' | 'group';
  /** How far along it opens, from 0 to 1. */
  startAt?: number;
  children: ReactNode;
};

/** A row that runs to the screen's edges, where an item cut in half shows that there are more. */
export function Strip({ label, role = 'radiogroup', startAt = 0, children }: Props): ReactElement {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => startAt > 0 && strip.current?.scrollTo({ x: width * startAt, animated: false })}
      style={styles.strip}
    >
      <View role={role} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.lg },
});
