import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../data/projects.types';
import { findTool } from '../../tools';

export function useOpenProject(): (project: Project) => void {
  const navigation = useNavigation();
  return ({ id, type }) => {
    const tool = findTool(type);
    if (tool) navigation.navigate(tool.editor, { projectId: id }, { pop: true });
  };
}
