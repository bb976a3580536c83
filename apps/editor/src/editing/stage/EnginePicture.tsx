import type { FrameRequest, Picture } from '@video-stamp/engine/client';
import type { Framing, Size } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Bitmap } from '../Bitmap';
import type { LatestAnswer } from '../LatestAnswer';
import { Waiting } from '../Waiting';
import { Reframed } from './Reframed';
import { StageProblem } from './StageProblem';

type Props = {
  latest: Pick<LatestAnswer<FrameRequest, Picture>, 'answer' | 'problem' | 'retry'>;
  framing: Framing;
  frame: Size;
};

/** The engine's latest frame. Until one of a new framing comes, the last is turned and cut to stand in for it. */
export const EnginePicture = observer(function EnginePicture({ latest, framing, frame }: Props): ReactElement {
  const { answer, problem, retry } = latest;
  if (problem) return <StageProblem problem={problem} onRetry={retry} />;
  if (!answer) return <Waiting staged />;
  return (
    <Reframed from={answer.request.edit} to={framing} frame={frame}>
      <Bitmap uri={answer.result.uri} />
    </Reframed>
  );
});
