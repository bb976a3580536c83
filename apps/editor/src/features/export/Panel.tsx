import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

export const Actions = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.actions}>{children}</View>
);

/** What lies under the picture: content that scrolls if it must, over actions that are always in reach. */
export function Panel({ children, actions }: { children: ReactNode; actions: ReactNode }): ReactElement {
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Actions>{actions}</Actions>
    </View>
  );
}

/** That of the usual options, so that the picture keeps its size from one step to the next. */
const LEAST_HEIGHT = 284;

const styles = StyleSheet.create({
  panel: { flexShrink: 1, minHeight: LEAST_HEIGHT },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg, paddingBottom: space.sm },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
