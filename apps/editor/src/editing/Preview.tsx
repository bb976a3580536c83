import type { ReactElement } from 'react';
import type { Project } from '../data/projects.types';
import { Stage } from './stage/Stage';

/** A project as it will be exported, with nothing to edit. It fills its parent, which must have a height. */
export const Preview = ({ project }: { project: Project }): ReactElement => (
  <Stage key={project.id} source={project.sources[0]} edit={project.edit} />
);
