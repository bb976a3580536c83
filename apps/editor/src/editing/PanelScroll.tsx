import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { space } from '../theme/tokens';

/** Holds a tool's panel. When a warning or large text pushes a control out of sight, an arrow under it says so. */
export function PanelScroll({ label, children }: { label: string | undefined; children: ReactNode }): ReactElement {
  const [room, setRoom] = useState(Infinity);
  const [whole, setWhole] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.fill}>
      <ScrollView
        role="tabpanel"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onContentSizeChange={(_, height) => setWhole(height)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setAtEnd(contentOffset.y + layoutMeasurement.height > whole - space.lg)
        }
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {whole - room > space.lg && (
        <View style={[styles.more, atEnd && styles.hidden]}>
          <Icon icon={ChevronDown} size="sm" tone="accentText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xs },
  more: { alignItems: 'center' },
  hidden: { opacity: 0 },
});
