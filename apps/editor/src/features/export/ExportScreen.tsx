import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { Project } from '../../data/projects.types';
import { holdProject } from '../../editing/holdProject';
import type { ScreenProps } from '../../navigation';
import { BatchExport } from './batch/BatchExport';
import { DonePanel } from './DonePanel';
import { ExportStore } from './ExportStore';
import { Gone } from './Gone';
import { OptionsPanel } from './OptionsPanel';
import { Actions, Panel } from './Panel';
import { PreviewStage } from './PreviewStage';
import { Progress } from './Progress';
import { useProject } from './useProject';

const Step = observer(function Step({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation(['exporting', 'common']);
  const { state } = store;
  const cancel = (): void => store.cancel();
  switch (state.status) {
    case 'draft':
    case 'failed':
      return <OptionsPanel store={store} />;
    case 'exporting':
      return (
        <Panel
          actions={
            <Actions>
              <Button label={t('common:cancel')} onPress={cancel} />
            </Actions>
          }
        >
          <Progress
            title={t('working')}
            progress={state.progress}
            leftMs={state.leftMs}
            leaveText={t('leave.text')}
            onLeave={cancel}
          />
        </Panel>
      );
    case 'done':
      return <DonePanel projectId={store.project.id} result={state.result} delivery={state.delivery} />;
  }
});

function Export({ project }: { project: Project }): ReactElement {
  const [store] = useState(() => new ExportStore(project));
  useEffect(() => () => store.cancel(), [store]);
  useEffect(() => holdProject(project.id).release, [project.id]);
  return (
    <>
      <PreviewStage project={project} />
      <Step store={store} />
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('exporting');
  const project = useProject(route.params.projectId);
  if (typeof project === 'object' && project.batchSize)
    return (
      <Screen>
        <BatchExport key={project.id} project={project} />
      </Screen>
    );
  return (
    <Screen>
      <Header title={t('title')} />
      {project === 'gone' && <Gone title={t('projectGone')} />}
      {typeof project === 'object' && <Export key={project.id} project={project} />}
    </Screen>
  );
}
