import { MAX_DESIGN_LAYERS } from '@video-stamp/model';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { space } from '../../theme/tokens';
import type { DesignerStore } from './DesignerStore';
import { LayerRow } from './LayerRow';
import { NoLayers } from './NoLayers';

type Props = { designer: DesignerStore; pickImage(use: (uri: string) => void): void };

export const LayersPanel = observer(function LayersPanel({ designer, pickImage }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const { layers } = designer.sketch;
  const topFirst = useMemo(() => [...layers].reverse(), [layers]);
  return (
    <View role="tabpanel" aria-label={t('tools.layers')} style={styles.fill}>
      {layers.length === 0 ? (
        <NoLayers />
      ) : (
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
      )}
      <View style={styles.foot}>
        {designer.isFull ? (
          <Banner kind="info" text={t('layers.full', { most: MAX_DESIGN_LAYERS })} />
        ) : (
          <View style={styles.actions}>
            <Button compact icon={Type} label={t('layers.addText')} onPress={designer.addText} style={styles.fill} />
            <Button
              compact
              icon={ImagePlus}
              label={t('layers.addImage')}
              onPress={() => pickImage(designer.addImage)}
              style={styles.fill}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  actions: { flexDirection: 'row', gap: space.sm },
});
