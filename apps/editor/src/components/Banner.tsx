import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { icon: Info, fill: 'raised', ink: 'muted' },
  warning: { icon: TriangleAlert, fill: 'accentWash', ink: 'accentText' },
  error: { icon: CircleAlert, fill: 'dangerWash', ink: 'danger' },
} as const;

type Props = { kind: keyof typeof LOOKS; text: string; action?: { label: string; onPress(): void } };

export function Banner({ kind, text, action }: Props): ReactElement {
  const palette = usePalette();
  const { icon, fill, ink } = LOOKS[kind];
  return (
    <View role={kind === 'info' ? 'status' : 'alert'} style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.message}>
        <Icon icon={icon} size="sm" tone={ink} />
        <Text variant="caption" tone={ink} style={styles.text}>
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
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.panel, overflow: 'hidden' },
  message: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.md },
  text: { flex: 1 },
  action: { alignSelf: 'stretch', justifyContent: 'center', minHeight: TARGET, paddingHorizontal: space.md },
});
