import type { OverlayLayer } from '@video-stamp/model';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/controls/Option';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { useLargeText } from '../../theme/useLargeText';
import { EditorStore } from '../EditorStore';
import { LAYER_ICONS } from './icons';
import { layerName, wordsOf } from './layerName';

type Props = { editor: EditorStore; layer: OverlayLayer; index: number; chosen: boolean; onChoose(): void };

/** Choosing an overlay may open another editor, so every row has its own actions. */
export const OverlayRow = observer(function OverlayRow({
  editor,
  layer,
  index,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const large = useLargeText();
  const [name, words] = [layerName(t, layer), wordsOf(layer)];
  const tone = chosen ? 'accentText' : 'text';
  const top = editor.edit.overlays.length - 1;
  return (
    <View style={!large && styles.row}>
      <Option bare label={name} chosen={chosen} onChoose={onChoose} style={[styles.layer, !large && styles.fill]}>
        <Icon icon={LAYER_ICONS[layer.kind]} size="sm" tone={tone} />
        <Text tone={tone} numberOfLines={words === undefined ? undefined : 1} style={styles.fill}>
          {words ?? name}
        </Text>
      </Option>
      <View style={styles.actions}>
        {top > 0 && (
          <>
            <IconButton
              icon={ArrowUp}
              label={t('layers.forward', { name })}
              disabled={index === top}
              onPress={() => editor.raise(index, 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('layers.backward', { name })}
              disabled={index === 0}
              onPress={() => editor.raise(index, -1)}
            />
          </>
        )}
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('layers.remove', { name })}
          onPress={() => editor.remove(index)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  layer: { flexDirection: 'row', gap: space.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -space.md },
});
