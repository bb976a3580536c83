import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, space, TARGET } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { usePalette } from '../../theme/usePalette';
import type { Tool } from '../../tools';

/** Home's first row has large tiles that say what they do, of which one is the main action. */
type Props = { tool: Tool; large: boolean; main: boolean };

/** Tiles sit two to a row, or one with large text. A large one has its words under its icon, unless there is room beside it. */
export function ToolTile({ tool, large, main }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const palette = usePalette();
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <Pressable
      role="button"
      aria-label={t(`${tool.id}.name`)}
      accessibilityHint={t(`${tool.id}.hint`)}
      onPress={() => navigation.navigate('Import', { tool: tool.id })}
      style={({ pressed }) => [
        styles.tile,
        !large && styles.smallTile,
        { flexBasis, borderColor: palette.hairline },
        pressed && { backgroundColor: palette.pressed },
      ]}
    >
      <View
        style={[styles.disc, !large && styles.smallDisc, { backgroundColor: main ? palette.accent : palette.raised }]}
      >
        <Icon icon={tool.icon} size={large ? 'lg' : 'md'} tone={main ? 'onAccent' : 'text'} />
      </View>
      {large ? (
        <View style={styles.words}>
          <Text variant="title">{t(`${tool.id}.name`)}</Text>
          <Text variant="caption" tone="muted">
            {t(`${tool.id}.hint`)}
          </Text>
        </View>
      ) : (
        <Text style={styles.name}>{t(`${tool.id}.name`)}</Text>
      )}
    </Pressable>
  );
}

const DISC = TARGET + space.md;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: space.md,
    rowGap: space.sm,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
  },
  disc: { width: DISC, height: DISC, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  smallTile: { flexWrap: 'nowrap', paddingVertical: space.md },
  smallDisc: { width: TARGET, height: TARGET },
  name: { flex: 1, fontWeight: '500' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
