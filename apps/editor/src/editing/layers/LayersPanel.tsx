import { MAX_OVERLAYS, stampsOf } from '@video-stamp/model';
import Clock from 'lucide-react-native/icons/clock-4';
import Droplet from 'lucide-react-native/icons/droplet';
import Sticker from 'lucide-react-native/icons/sticker';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Option } from '../../components/controls/Option';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import type { EditorStore } from '../EditorStore';
import { layerName } from './layerName';
import type { HandOff } from './useHandOff';

const ICONS = { timestamp: Clock, watermark: Droplet, text: Type, sticker: Sticker };

type Props = { editor: EditorStore; selected: number | undefined; handOff: HandOff };

/** Everything that lies on the picture, top first. */
export const LayersPanel = observer(function LayersPanel({ editor, selected, handOff }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { overlays } = editor.edit;
  const full = overlays.length >= MAX_OVERLAYS;
  const addable = stampsOf(editor.edit).length > 0 ? (['watermark'] as const) : (['watermark', 'timestamp'] as const);
  const rows = overlays.map((layer, index) => {
    const [name, chosen] = [layerName(t, layer), index === selected];
    const tone = chosen ? 'accentText' : 'text';
    return (
      <View key={index} style={styles.row}>
        <Option bare label={name} chosen={chosen} onChoose={() => handOff.open(index)} style={styles.layer}>
          <Icon icon={ICONS[layer.kind]} size="sm" tone={tone} />
          <Text tone={tone} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Option>
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('layers.remove', { name })}
          onPress={() => editor.remove(index)}
        />
      </View>
    );
  });
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {addable.map((kind) => (
          <Button
            key={kind}
            compact
            icon={ICONS[kind]}
            label={t(`layers.add.${kind}`)}
            disabled={full}
            onPress={() => handOff.add(kind)}
            style={styles.add}
          />
        ))}
      </View>
      {(full || rows.length === 0) && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {full ? t('layers.full', { most: MAX_OVERLAYS }) : t('layers.none')}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('layers.title')} style={styles.list}>
        {rows.reverse()}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingVertical: space.sm },
  list: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  add: { flex: 1, paddingHorizontal: space.sm },
  layer: { flex: 1, flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  note: { textAlign: 'center', paddingVertical: space.md },
});
