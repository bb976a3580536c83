import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { space } from '../../theme/tokens';

export const Actions = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.actions}>
    <ButtonRow>{children}</ButtonRow>
  </View>
);

/** What lies under the picture: content that scrolls if it must, over `Actions` that are always in reach. */
export function Panel({ children, actions }: { children: ReactNode; actions: ReactNode }): ReactElement {
  return (
    <View style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {actions}
    </View>
  );
}

/** That of the usual options, so that the picture keeps its size from one step to the next. */
const LEAST_HEIGHT = 256;

const styles = StyleSheet.create({
  panel: { flexShrink: 1, minHeight: LEAST_HEIGHT },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
