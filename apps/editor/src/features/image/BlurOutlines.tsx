import { blurBounds, lengthScale, type Size } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CropLines } from '../../editing/framing/CropLines';
import { onStage, space } from '../../theme/tokens';
import { blurName } from './blurName';
import type { BlurStore } from './BlurStore';

type Props = { store: BlurStore; frame: Size };

/** Only as large as the stroke, since a zoomed frame can be larger than a phone will draw. */
const Trail = observer(function Trail({ store: { trail, brush }, frame }: Props): ReactElement | null {
  if (trail.length === 0) return null;
  const box = blurBounds({ shape: 'brush', points: trail, ...brush }, frame);
  const points = trail.map(([x, y]) => `${x * frame.width - box.x} ${y * frame.height - box.y}`);
  return (
    <Svg
      width={box.width}
      height={box.height}
      style={[styles.loose, { left: box.x + space.xs, top: box.y + space.xs }]}
    >
      <Path
        d={`M${points[0]}L${points.join('L')}`}
        fill="none"
        stroke={onStage.accent}
        strokeOpacity={0.55}
        strokeWidth={brush.width * lengthScale(frame)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** Shows where the rectangles are, the handles of the selected blur, and the stroke being painted. */
export const BlurOutlines = observer(function BlurOutlines({ store, frame }: Props): ReactElement {
  const { t } = useTranslation('image');
  return (
    <View style={styles.sheet}>
      {store.blurs.map((blur, index) => {
        const selected = index === store.index;
        if (blur.shape === 'whole' || (blur.shape === 'brush' && !selected)) return null;
        const { x, y, width, height } = blurBounds(blur, frame);
        const box = { left: x + space.xs, top: y + space.xs, width, height };
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={blurName(t, store.blurs, index)}
            style={[styles.loose, box]}
          >
            {selected && blur.shape !== 'brush' ? <CropLines thirds={false} /> : <View style={styles.dashes} />}
          </View>
        );
      })}
      <Trail store={store} frame={frame} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A little larger than the picture, for the handles at its edges.
  sheet: { position: 'absolute', inset: -space.xs, overflow: 'hidden', pointerEvents: 'none' },
  loose: { position: 'absolute' },
  dashes: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: onStage.text },
});
