import { useNavigation } from '@react-navigation/native';
import { toProblem, type Problem } from '@video-stamp/model';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { BlankPrint } from '../../components/Print';
import { projectName } from '../../components/projects/describe';
import { useProjects } from '../../components/projects/useProjects';
import { Screen } from '../../components/Screen';
import { TabProblem } from '../../components/TabProblem';
import { projects } from '../../data/projects';
import type { Project } from '../../data/projects.types';
import { ProjectRow } from './ProjectRow';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const all = useProjects();
  const [doomed, setDoomed] = useState<Project | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  function remove({ id }: Project): void {
    setDoomed(null);
    setProblem(null);
    projects.remove(id).catch((error: unknown) => setProblem(toProblem(error)));
  }

  return (
    <Screen tab>
      <PageTitle>{t('common:tabs.Projects')}</PageTitle>
      <TabProblem problem={problem} />
      {all?.every(({ read }) => !read()) ? (
        <EmptyState picture={<BlankPrint icon={Film} />} title={t('empty.title')} text={t('empty.text')}>
          <Button
            variant="primary"
            label={t('empty.start')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      ) : (
        <FlatList
          role="list"
          data={all}
          windowSize={5}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => {
            const project = item.read();
            return project && <ProjectRow project={project} onDelete={setDoomed} />;
          }}
        />
      )}
      {doomed && (
        <ConfirmDialog
          title={t('remove.title')}
          text={t('remove.text', { name: projectName(doomed) })}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
