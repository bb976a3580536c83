import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { space } from '../../theme/tokens';
import { AddLayer } from './AddLayer';
import type { DesignerStore } from './DesignerStore';
import { LayerRow } from './LayerRow';

type Props = { designer: DesignerStore; pickImage(use: (uri: string) => void): void };

export const LayersPanel = observer(function LayersPanel({ designer, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const { layers } = designer.sketch;
  const topFirst = useMemo(() => [...layers].reverse(), [layers]);
  return (
    <View role="tabpanel" aria-label={t('tools.layers')} style={styles.fill}>
      <View role="radiogroup" aria-label={t('tools.layers')} style={styles.fill}>
        <DraggableFlatList
          data={topFirst}
          keyExtractor={({ id }) => String(id)}
          // Without it, the list's own pan takes every touch, and it cannot be scrolled.
          activationDistance={space.sm}
          onDragEnd={({ data, from, to }) => data[to] && designer.raise(data[to].id, from - to)}
          renderItem={({ item, drag, isActive }) => (
            <LayerRow designer={designer} item={item} lifted={isActive} onLift={drag} />
          )}
          containerStyle={styles.fill}
          style={styles.fill}
        />
      </View>
      <View style={styles.foot}>
        <AddLayer designer={designer} pickImage={pickImage} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
