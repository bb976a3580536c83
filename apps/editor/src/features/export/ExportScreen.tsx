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
import { ExportStore, type ExportState, type Figures } from './ExportStore';
import { Gone } from './Gone';
import { OptionsPanel } from './OptionsPanel';
import { Actions, Panel } from './Panel';
import { PreviewStage } from './PreviewStage';
import { Progress } from './Progress';
import { useCalmly } from './useCalmly';
import { useProject } from './useProject';

const PROGRESS_EVERY_MS = 200;

type Props = { store: ExportStore };

const stateOf = ({ state }: ExportStore): ExportState => state;
const figuresOf = ({ figures }: ExportStore): Figures => figures;

function Working({ store }: Props): ReactElement {
  const { t } = useTranslation('exporting');
  const figures = useCalmly(store, figuresOf, PROGRESS_EVERY_MS);
  return <Progress title={t('working')} {...figures} leaveText={t('leave.text')} onLeave={() => store.cancel()} />;
}

function Step({ store }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useCalmly(store, stateOf);
  switch (state.status) {
    case 'draft':
    case 'failed':
      return <OptionsPanel store={store} />;
    case 'exporting':
      return (
        <Panel
          actions={
            <Actions>
              <Button label={t('cancel')} onPress={() => store.cancel()} />
            </Actions>
          }
        >
          <Working store={store} />
        </Panel>
      );
    case 'done':
      return <DonePanel projectId={store.project.id} result={state.result} delivery={state.delivery} />;
  }
}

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
