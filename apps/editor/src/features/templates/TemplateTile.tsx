import type { Template } from '@video-stamp/model';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TemplatePreview } from '../../components/TemplatePreview';
import { Text } from '../../components/Text';
import { space, TARGET } from '../../theme/tokens';

type Props = { template: Template; columns: number; onEdit(): void; onMore(): void };

export function TemplateTile({ template, columns, onEdit, onMore }: Props): ReactElement {
  const { t } = useTranslation('templates');
  const { name } = template;
  return (
    <View role="listitem" style={[styles.tile, { width: `${100 / columns}%` }]}>
      <Pressable
        role="button"
        aria-label={t('edit', { name })}
        onPress={onEdit}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View style={styles.picture}>
          <TemplatePreview template={template} />
        </View>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </Pressable>
      <View style={styles.beside}>
        <View style={[styles.picture, styles.untouchable]} />
        <View style={styles.more}>
          <IconButton icon={Ellipsis} tone="muted" label={t('more', { name })} onPress={onMore} />
        </View>
      </View>
    </View>
  );
}

/** Half of the gap between two tiles. */
export const TILE_MARGIN = space.md / 2;

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_MARGIN, paddingBottom: space.lg },
  pressed: { opacity: 0.7 },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  name: { minHeight: TARGET - space.md, marginTop: space.md, marginRight: TARGET - TILE_MARGIN, textAlign: 'left' },
  // A button may not hold another, so the second lies over the first, below a blank of the picture's size.
  beside: { position: 'absolute', top: 0, left: TILE_MARGIN, right: TILE_MARGIN, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  more: { alignSelf: 'flex-end', marginRight: -TILE_MARGIN },
});
