import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

type Props = {
  title: string;
  text?: string;
  /** Small print, such as a file's name. */
  detail?: string;
  picture?: ReactNode;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** Fills a screen that has nothing to show, and says why. */
export function EmptyState({ title, text, detail, picture, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.state}>
      {picture}
      <View style={styles.words}>
        <Text role="heading" variant="title" style={styles.centred}>
          {title}
        </Text>
        {text !== undefined && (
          <Text tone="muted" style={styles.centred}>
            {text}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={2} style={styles.centred}>
            {detail}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const MEASURE = 320;

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  words: { gap: space.sm, width: '100%', maxWidth: MEASURE },
  centred: { textAlign: 'center' },
  actions: { gap: space.md, width: '100%', maxWidth: MEASURE },
});
