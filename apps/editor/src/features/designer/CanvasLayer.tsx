import { CENTRED, designOfLayer, LAYER_SIZE_RANGE, layerBox, type Pose, type SketchLayer } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Bitmap } from '../../editing/Bitmap';
import { toDevicePixels } from '../../editing/stage/pixels';
import { StageProblem } from '../../editing/stage/StageProblem';
import { Transformable } from '../../editing/stage/Transformable';
import { useLatestAnswer } from '../../editing/useLatestAnswer';
import { engine } from '../../platform/engine';
import type { DesignerStore } from './DesignerStore';
import { useLayerName } from './useLayerName';

type Props = { designer: DesignerStore; item: SketchLayer; side: number; selected: boolean };

/** The engine draws it once, upright and at size 1, so that moving, turning and resizing never wait. */
export const CanvasLayer = observer(function CanvasLayer({
  designer,
  item,
  side,
  selected,
}: Props): ReactElement | null {
  const { id, layer } = item;
  const name = useLayerName(designer.sketch, item);
  const wasSelected = useRef(false);
  const frame = { width: side, height: side };
  const { answer, problem, retry } = useLatestAnswer(engine.design, {
    design: designOfLayer({ ...layer, ...CENTRED, size: 1 }),
    within: toDevicePixels(frame),
  });
  const picture = answer?.result;
  useLayoutEffect(() => picture && designer.measure(id, picture.extent), [designer, id, picture]);

  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  if (!picture) return null;
  const shape = { width: picture.extent.width * side, height: picture.extent.height * side };
  // The first tap chooses a text, and the second opens it for typing.
  const press = (): void => {
    wasSelected.current = selected;
    designer.choose(id);
  };
  const drop = ({ centre, size, rotationDeg }: Pose): void => {
    designer.adjustPose(item, { x: centre.x / side, y: centre.y / side, size: size.width / shape.width, rotationDeg });
    designer.settle();
  };
  return (
    <Transformable
      label={name}
      frame={frame}
      pose={{
        centre: { x: layer.x * side, y: layer.y * side },
        size: layerBox(layer, shape),
        rotationDeg: layer.rotationDeg,
      }}
      widths={{ min: LAYER_SIZE_RANGE.min * shape.width, max: LAYER_SIZE_RANGE.max * shape.width }}
      selected={selected}
      onPress={press}
      onTap={() => wasSelected.current && layer.kind === 'text' && designer.startTyping()}
      onChange={drop}
    >
      <Bitmap uri={picture.uri} />
    </Transformable>
  );
});
