import { backdropRadius, backgroundCorner, designExtent, FROST, isBlank, layerBox } from '@video-stamp/model';
import { colord } from 'colord';
import { observer } from 'mobx-react-lite';
import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, FeGaussianBlur, Filter, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { DesignerStore } from './DesignerStore';
import { SampleScene, SCENE_SIDE } from './SampleScene';

type Props = { designer: DesignerStore };

const BLUR = backdropRadius({ width: SCENE_SIDE, height: SCENE_SIDE });

/** The design's background. It is drawn here and not by the engine, so that it keeps up with a slider. */
const Plate = observer(function Plate({ designer }: Props): ReactElement | null {
  const id = useId();
  const { sketch, shapes } = designer;
  const drawn = sketch.layers.flatMap(({ id, layer }) => {
    const shape = shapes.get(id);
    return shape && !isBlank(layer) ? [{ layer, box: layerBox(layer, shape) }] : [];
  });
  if (sketch.background === 'none' || drawn.length === 0) return null;

  const extent = designExtent(
    { ...sketch, layers: drawn.map(({ layer }) => layer) },
    drawn.map(({ box }) => box),
  );
  const [x, y, width, height] = [
    extent.x * SCENE_SIDE,
    extent.y * SCENE_SIDE,
    extent.width * SCENE_SIDE,
    extent.height * SCENE_SIDE,
  ];
  const plate = { x, y, width, height, rx: backgroundCorner({ width, height }) };
  const fill = { solid: sketch.bgColors[0], gradient: `url(#${id}fill)`, blur: FROST }[sketch.background];
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}fill`} gradientUnits="userSpaceOnUse" x1={x} y1={y} x2={x + width} y2={y + height}>
          {sketch.bgColors.map(colord).map((colour, i) => (
            <Stop key={i} offset={i} stopColor={colour.alpha(1).toHex()} stopOpacity={colour.alpha()} />
          ))}
        </LinearGradient>
        <ClipPath id={`${id}clip`}>
          <Rect {...plate} />
        </ClipPath>
        <Filter id={`${id}blur`}>
          <FeGaussianBlur stdDeviation={BLUR} />
        </Filter>
      </Defs>
      {sketch.background === 'blur' && (
        <G clipPath={`url(#${id}clip)`}>
          <G filter={`url(#${id}blur)`}>
            <SampleScene />
          </G>
        </G>
      )}
      <Rect {...plate} fill={fill} />
    </G>
  );
});

/** All that lies under the layers. */
export const Backdrop = ({ designer }: Props): ReactElement => (
  <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_SIDE} ${SCENE_SIDE}`}>
    <SampleScene />
    <Plate designer={designer} />
  </Svg>
);
