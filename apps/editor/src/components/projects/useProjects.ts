import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { projects } from '../../data/projects';
import type { ListedProject } from '../../data/projects.types';

/** Every project, newest first, or null until they are read. A covered screen rests, since each edit changes the list. */
export function useProjects(): ListedProject[] | null {
  const [all, setAll] = useState<ListedProject[] | null>(null);
  const focused = useIsFocused();
  useEffect(() => (focused ? projects.watch(setAll) : undefined), [focused]);
  return all;
}
