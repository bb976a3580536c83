import type { EditSpec, Size } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { engine } from '../../platform/engine';
import { onStage } from '../../theme/tokens';
import { Bitmap } from '../Bitmap';
import { useLatestAnswer } from '../useLatestAnswer';
import { toDevicePixels } from './pixels';
import type { Playhead } from './Playhead';
import { Reframed } from './Reframed';
import { StageProblem } from './StageProblem';

type Props = { path: string; playhead: Playhead; frame: Size; edit: EditSpec };

/** A photo, or a clip's frame at the playhead, as the engine decodes it. */
export const Still = observer(function Still({ path, playhead, frame, edit }: Props): ReactElement {
  const { t } = useTranslation();
  const request = { uri: path, atMs: playhead.atMs, within: toDevicePixels(frame), edit };
  const { answer, problem, retry } = useLatestAnswer(engine.frame, request);
  useLayoutEffect(() => {
    if (problem) playhead.pause();
    else if (answer) playhead.frameShown(answer.request.atMs);
  }, [answer, problem, playhead]);
  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  if (!answer) return <ActivityIndicator aria-label={t('loading')} color={onStage.muted} style={styles.fill} />;
  // Until the next picture comes, the last one is turned and cut to stand in for it.
  return (
    <Reframed from={answer.request.edit} to={edit} frame={frame}>
      <Bitmap uri={answer.result.uri} />
    </Reframed>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
