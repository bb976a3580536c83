import type { Design } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useLatestAnswer } from '../editing/useLatestAnswer';
import { engine } from '../platform/engine';
import { MarkGround } from './MarkGround';

const WITHIN = { width: 360, height: 360 };

/** Fills its parent with a design, drawn now. A saved template has its picture ready: see `TemplatePreview`. */
export const DesignPreview = observer(function DesignPreview({ design }: { design: Design }): ReactElement {
  const { answer, problem } = useLatestAnswer(engine.design, { design, within: WITHIN });
  return <MarkGround uri={answer?.result.uri} failed={problem !== null} />;
});
