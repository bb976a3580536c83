import type { EditSpec, Size, SourceMs } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactElement } from 'react';
import { Squares } from '../../components/Squares';
import { engine } from '../../platform/engine';
import { useLatestAnswer } from '../useLatestAnswer';
import { EnginePicture } from './EnginePicture';
import type { GifPlayhead } from './GifPlayhead';
import { toDevicePixels } from './pixels';

type Props = { path: string; playhead: GifPlayhead; frame: Size; edit: EditSpec };

/** A GIF's frame at the playhead, on squares that show where it is clear. The next one is drawn ahead. */
export const GifFrame = observer(function GifFrame({ path, playhead, frame, edit }: Props): ReactElement {
  const request = { uri: path, atMs: 0 as SourceMs, frameIndex: playhead.index, within: toDevicePixels(frame), edit };
  const next = playhead.playing ? { ...request, frameIndex: playhead.nextIndex } : request;
  const latest = useLatestAnswer(engine.frame, request, next);
  const { answer, problem } = latest;
  useLayoutEffect(() => {
    if (problem) playhead.pause();
    else if (answer) playhead.frameShown(answer.request.frameIndex ?? 0);
  }, [answer, problem, playhead]);
  return (
    <>
      {answer && <Squares />}
      <EnginePicture latest={latest} framing={edit} frame={frame} />
    </>
  );
});
