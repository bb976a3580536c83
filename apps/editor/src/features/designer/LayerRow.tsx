import type { SketchLayer } from '@video-stamp/model';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { onKeys } from '../../components/controls/keys';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space, TARGET } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { DesignerStore } from './DesignerStore';
import { useLayerName } from './useLayerName';

type Props = { designer: DesignerStore; item: SketchLayer; lifted: boolean; onLift(): void };

/** A layer in the list. The chosen one has its actions beside it. */
export const LayerRow = observer(function LayerRow({ designer, item, lifted, onLift }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const palette = usePalette();
  const { id, layer } = item;
  const { layers } = designer.sketch;
  const name = useLayerName(designer.sketch, item);
  const chosen = designer.chosen?.id === id;
  const choose = (): void => designer.choose(id);
  const fill = chosen ? palette.accentWash : palette.ground;
  return (
    <View style={[styles.row, { backgroundColor: lifted ? palette.pressed : fill, borderColor: palette.hairline }]}>
      <Pressable accessible={false} tabIndex={-1} onPressIn={onLift} style={styles.grip}>
        <Icon icon={GripVertical} size="sm" tone="muted" />
      </Pressable>
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={chosen}
        onPress={chosen && layer.kind === 'text' ? designer.startTyping : choose}
        onLongPress={onLift}
        {...onKeys({ ' ': choose })}
        style={({ pressed }) => [styles.name, pressed && { backgroundColor: palette.pressed }]}
      >
        <Text numberOfLines={1} tone={chosen ? 'accentText' : 'text'}>
          {name}
        </Text>
      </Pressable>
      {chosen && (
        <>
          {layer.kind === 'text' && (
            <IconButton icon={Pencil} label={t('layers.edit')} onPress={designer.startTyping} />
          )}
          <IconButton
            icon={ArrowUp}
            label={t('layers.forward')}
            disabled={layers.at(-1)?.id === id}
            onPress={() => designer.raise(id, 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('layers.backward')}
            disabled={layers[0]?.id === id}
            onPress={() => designer.raise(id, -1)}
          />
          <IconButton icon={Trash} label={t('layers.remove')} onPress={() => designer.remove(id)} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, borderBottomWidth: 1 },
  grip: { width: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, minHeight: TARGET + space.xs, justifyContent: 'center' },
});
