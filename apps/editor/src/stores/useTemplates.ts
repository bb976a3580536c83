import type { Template } from '@video-stamp/model';
import { useEffect, useState } from 'react';
import { templates } from '../data/templates';

/** Every template, newest first, or null until they are read. */
export function useTemplates(): Template[] | null {
  const [all, setAll] = useState<Template[] | null>(null);
  useEffect(() => templates.watch(setAll), []);
  return all;
}
