import { starterOf, STARTERS, type Starter } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DesignPreview } from '../../components/DesignPreview';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

type Props = { style: StyleProp<ViewStyle>; onOpen(starter: Starter): void };

/** A button for each ready design. `style` gives their width. */
export function StarterTiles({ style, onOpen }: Props): ReactElement[] {
  const { t } = useTranslation('designer');
  const palette = usePalette();
  return STARTERS.map((id) => {
    const starter = starterOf(id, (word) => t(`starters.words.${word}`));
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={t(`starters.names.${id}`)}
        onPress={() => onOpen(starter)}
        style={({ pressed }) => [styles.tile, style, pressed && { backgroundColor: palette.pressed }]}
      >
        <View style={styles.print}>
          <DesignPreview design={starter.design} />
        </View>
        <Text variant="caption" style={styles.name}>
          {t(`starters.names.${id}`)}
        </Text>
      </Pressable>
    );
  });
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, padding: space.xs, borderRadius: radius.picture },
  print: { height: 72 },
  name: { textAlign: 'center' },
});
