import { useEffect, useState } from 'react';
import { missingSources } from '../../data/missing';
import type { Project, ProjectState } from '../../data/projects.types';

export type Status = ProjectState['status'] | 'missing' | 'removed';

/** A project's state, unless its originals are gone. */
export function useStatus(project: Project): Status {
  const [lacking, setLacking] = useState(false);
  useEffect(() => void missingSources(project).then(({ length }) => setLacking(length > 0), console.warn), [project]);
  const { status } = project.state;
  if (status === 'done' && project.sources.some(({ removed }) => removed)) return 'removed';
  return lacking ? 'missing' : status;
}
