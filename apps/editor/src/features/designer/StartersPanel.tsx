import { starterOf, STARTERS, type Starter } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { DesignPreview } from '../../components/DesignPreview';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export function StartersPanel({ onOpen }: { onOpen(starter: Starter): void }): ReactElement {
  const { t } = useTranslation('designer');
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {STARTERS.map((id) => {
        const starter = starterOf(id, (word) => t(`starters.words.${word}`));
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={t(`starters.names.${id}`)}
            onPress={() => onOpen(starter)}
            style={({ pressed }) => [styles.tile, pressed && { backgroundColor: palette.pressed }]}
          >
            <View style={styles.print}>
              <DesignPreview design={starter.design} />
            </View>
            <Text variant="caption" numberOfLines={1} style={styles.name}>
              {t(`starters.names.${id}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    marginHorizontal: -space.xs,
  },
  tile: { width: '33.33%', gap: space.xs, padding: space.xs, borderRadius: radius.picture },
  print: { aspectRatio: 1.4 },
  name: { textAlign: 'center' },
});
