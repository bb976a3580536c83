import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BlankPrint } from '../../components/Print';
import { useToProjects } from './useToProjects';

/** For an address that has outlived its project or its export. */
export function Gone(words: { title: string; text?: string }): ReactElement {
  const toProjects = useToProjects();
  return (
    <EmptyState picture={<BlankPrint icon={Film} />} {...words}>
      <Button variant="primary" {...toProjects} />
    </EmptyState>
  );
}
