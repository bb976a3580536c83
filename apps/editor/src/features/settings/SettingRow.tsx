import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type Props = { name: string; value?: string; onPress?(): void };

/** A name and its present value. With `onPress`, it opens something. */
export function SettingRow({ name, value, onPress }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const palette = usePalette();
  const words = (
    <View style={styles.words}>
      <Text style={styles.text}>{name}</Text>
      {value !== undefined && (
        <Text tone="muted" style={styles.text}>
          {value}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {words}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? name : t('row', { name, value })}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.pressed }]}
    >
      {words}
      <Icon icon={ChevronRight} size="sm" tone="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  // A value that does not fit beside its name goes under it.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  text: { flexShrink: 1 },
});
