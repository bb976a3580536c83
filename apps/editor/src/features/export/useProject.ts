import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { projects } from '../../data/projects';
import type { Project } from '../../data/projects.types';

/** A project as it was when the screen opened. */
export function useProject(id: string): Project | 'loading' | 'gone' {
  const [project, setProject] = useState<Project | 'loading' | 'gone'>('loading');
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    projects.find(id).then((found) => setProject(found ?? 'gone'), showBoundary);
  }, [id, showBoundary]);
  return project;
}
