import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { Tool } from '../../tools';

/** Tiles sit two to a row, with the words under the icon. A tile that has a row to itself puts them beside it. */
export function ToolTile({ tool, main }: { tool: Tool; main: boolean }): ReactElement {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={t(`${tool.id}.name`)}
      accessibilityHint={t(`${tool.id}.hint`)}
      onPress={() => navigation.navigate('Import', { tool: tool.id })}
      style={({ pressed }) => [
        styles.tile,
        { borderColor: palette.hairline },
        pressed && { backgroundColor: palette.pressed },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: main ? palette.accent : palette.raised }]}>
        <Icon icon={tool.icon} size="lg" tone={main ? 'onAccent' : 'text'} />
      </View>
      <View style={styles.words}>
        <Text variant="title">{t(`${tool.id}.name`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`${tool.id}.hint`)}
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
    </Pressable>
  );
}

const DISC = TARGET + space.md;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.sm,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
  },
  disc: { width: DISC, height: DISC, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  arrow: { position: 'absolute', top: space.lg, right: 0, height: DISC, justifyContent: 'center' },
});
