import type { Counter } from '@video-stamp/model';
import { useMemo, type ReactElement } from 'react';
import type { Project } from '../data/projects.types';
import { SlidePlayhead } from './slides/SlidePlayhead';
import { SlideStage } from './slides/SlideStage';
import { Stage } from './stage/Stage';

type Props = { project: Project; counter?: Counter };

/** A project as it will be exported, with nothing to edit. It fills its parent, which must have a height. */
export function Preview({ project: { id, sources, edit, show }, counter }: Props): ReactElement {
  const slides = useMemo(() => show && new SlidePlayhead(() => show), [show]);
  return slides ? (
    <SlideStage playhead={slides} edit={edit} />
  ) : (
    <Stage key={id} source={sources[0]} edit={edit} counter={counter} />
  );
}
