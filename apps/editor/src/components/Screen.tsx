import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = {
  children: ReactNode;
  /** A tab's screen leaves the bottom edge to the tab bar. */
  tab?: boolean;
  /** An editor's stage takes a tablet's whole width. */
  wide?: boolean;
};

/** The ground of a screen, clear of the notch and the home bar. */
export function Screen({ children, tab, wide }: Props): ReactElement {
  const { ground } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: tab ? 0 : bottom, paddingLeft: left };
  return (
    <View style={[styles.ground, edges, { backgroundColor: ground }]}>
      <View style={[styles.content, !wide && styles.narrow]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  narrow: { maxWidth: CONTENT_WIDTH },
});
