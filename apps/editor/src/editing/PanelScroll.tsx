import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { radius, space } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** Holds a tool's panel. When a warning or large text pushes a control out of sight, an arrow says so. */
export function PanelScroll({ label, children }: { label: string | undefined; children: ReactNode }): ReactElement {
  const { ground } = usePalette();
  const [shown, setShown] = useState(Infinity);
  const [whole, setWhole] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={styles.fill}>
      <ScrollView
        role="tabpanel"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setShown(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setWhole(height)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.sm)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!scrolled && whole - shown > space.lg && (
        <View style={[styles.more, { backgroundColor: ground }]}>
          <Icon icon={ChevronDown} size="sm" tone="accentText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the tool row, whose edge the arrow lies across.
  fill: { flex: 1, zIndex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xs },
  more: {
    position: 'absolute',
    bottom: -space.md,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
