import {
  keptFrom,
  markAtPose,
  poseOfMark,
  SCALE_RANGE,
  type Point,
  type Size,
  type MarkLayer,
} from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { engine } from '../../platform/engine';
import { Bitmap } from '../Bitmap';
import { layerName } from '../layers/layerName';
import { useLatestAnswer } from '../useLatestAnswer';
import type { LayerHandling } from './handling';
import { toDevicePixels } from './pixels';
import { Posed } from './Posed';
import { StageProblem } from './StageProblem';
import { Transformable } from './Transformable';

type Props = { layer: MarkLayer; frame: Size; kept?: Point; label?: string; handling?: LayerHandling };

/** Leaves out what the stage does by itself, so that a change to that asks the engine for nothing. */
const drawnPartOf = (layer: MarkLayer): MarkLayer => ({
  ...layer,
  opacity: 1,
  ...(layer.repeat === 'once' && { anchor: 4, offsetX: 0, offsetY: 0 }),
});

/** A watermark, text or sticker where the export will put it. A grid is handled by one of its tiles. */
export const Mark = observer(function Mark({ layer, frame, kept, label, handling }: Props): ReactElement | null {
  const { t } = useTranslation('editor');
  const request = { layer: drawnPartOf(layer), frame: toDevicePixels(frame) };
  const { answer, problem, retry } = useLatestAnswer(engine.mark, request);
  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  if (!answer) return null;

  const { tile, size, grid } = answer.result;
  const faded = (uri: string): ReactElement => (
    <View style={[StyleSheet.absoluteFill, { opacity: layer.opacity }]}>
      <Bitmap uri={uri} />
    </View>
  );
  const pose = poseOfMark(layer, size, frame, kept);
  const posed = {
    label: label ?? layerName(t, layer),
    pose,
    children: faded(tile.uri),
    pattern: grid && faded(grid.uri),
  };
  if (!handling) return <Posed {...posed} />;
  return (
    <Transformable
      {...posed}
      {...handling}
      anchored
      frame={frame}
      kept={keptFrom(layer, kept)}
      widths={{ min: SCALE_RANGE.min * frame.width, max: SCALE_RANGE.max * frame.width }}
      onChange={(end) => handling.onChange(markAtPose(layer, pose, end, frame))}
    />
  );
});
