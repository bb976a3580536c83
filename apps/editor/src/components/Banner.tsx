import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../theme/tokens';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const LOOKS = {
  busy: { icon: null, fill: 'raised', ink: 'muted' },
  info: { icon: Info, fill: 'raised', ink: 'muted' },
  warning: { icon: TriangleAlert, fill: 'accentWash', ink: 'accentText' },
  error: { icon: CircleAlert, fill: 'dangerWash', ink: 'danger' },
} as const;

type Props = { kind: keyof typeof LOOKS; text: string; action?: { label: string; onPress(): void } };

export function Banner({ kind, text, action }: Props): ReactElement {
  const palette = usePalette();
  const { icon, fill, ink } = LOOKS[kind];
  const stacked = useLargeText();
  // A browser reads out an alert as it appears, and a phone does not.
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(text);
  }, [kind, text]);
  return (
    <View
      role={fill === 'raised' ? 'status' : 'alert'}
      style={[styles.banner, !stacked && styles.row, { backgroundColor: palette[fill] }]}
    >
      <View style={[styles.message, !stacked && styles.fill]}>
        {icon ? <Icon icon={icon} size="sm" tone={ink} /> : <Spinner />}
        <Text variant="caption" tone={ink} style={styles.fill}>
          {text}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && { backgroundColor: palette.pressed }]}
        >
          <Text variant="label">{action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.panel, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexDirection: 'row', gap: space.sm, padding: space.md },
  fill: { flex: 1 },
  action: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: space.md,
  },
});
