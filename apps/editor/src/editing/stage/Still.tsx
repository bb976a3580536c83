import type { EditSpec, Size } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactElement } from 'react';
import { engine } from '../../platform/engine';
import { useLatestAnswer } from '../useLatestAnswer';
import { EnginePicture } from './EnginePicture';
import { toDevicePixels } from './pixels';
import type { Playhead } from './Playhead';

type Props = {
  path: string;
  playhead: Playhead;
  frame: Size;
  edit: EditSpec;
  /** The size to decode for, where that is not the frame's. */
  within?: Size;
};

/** A photo, or a clip's frame at the playhead, as the engine decodes it. */
export const Still = observer(function Still({ path, playhead, frame, edit, within = frame }: Props): ReactElement {
  const request = { uri: path, atMs: playhead.atMs, within: toDevicePixels(within), edit };
  const latest = useLatestAnswer(engine.frame, request);
  const { answer, problem } = latest;
  useLayoutEffect(() => {
    if (problem) playhead.pause();
    else if (answer) playhead.frameShown(answer.request.atMs);
  }, [answer, problem, playhead]);
  return <EnginePicture latest={latest} framing={edit} frame={frame} />;
});
