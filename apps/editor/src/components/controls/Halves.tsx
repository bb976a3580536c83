import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';

/** Its children share a row equally. With large text, each has a row of its own. */
export function Halves({ children }: { children: ReactNode }): ReactElement {
  const large = useLargeText();
  return (
    <View style={[styles.all, !large && styles.row]}>
      {Children.map(children, (child) => child && <View style={!large && styles.share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
});
