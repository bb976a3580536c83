import { isBlank, shortSide } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Backdrop } from './Backdrop';
import { CanvasLayer } from './CanvasLayer';
import type { DesignerStore } from './DesignerStore';

type Props = {
  designer: DesignerStore;
  /** Off while the design is judged as a whole, since the outline and handle hide a part of it. */
  showsChosen: boolean;
};

/** The stage, with the design's square canvas as large as fits on it. */
export const Canvas = observer(function Canvas({ designer, showsChosen }: Props): ReactElement {
  const { t } = useTranslation('designer');
  const { stage } = usePalette();
  const [side, setSide] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setSide(Math.floor(shortSide(nativeEvent.layout)) - 2 * space.sm)}
      style={[styles.stage, { backgroundColor: stage }]}
    >
      {side > 0 && (
        <View role="group" aria-label={t('canvas')} style={[styles.canvas, { width: side, height: side }]}>
          <View aria-hidden style={styles.backdrop}>
            <Backdrop designer={designer} />
          </View>
          {designer.sketch.layers.map(
            (item) =>
              !isBlank(item.layer) && (
                <CanvasLayer
                  key={item.id}
                  designer={designer}
                  item={item}
                  side={side}
                  selected={showsChosen && designer.chosen?.id === item.id}
                />
              ),
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { position: 'absolute' },
  backdrop: { flex: 1, borderRadius: radius.picture, overflow: 'hidden' },
});
