import Film from 'lucide-react-native/icons/film';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { BlankPrint } from '../../components/Print';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import type { Project } from '../../data/projects.types';
import { holdProject } from '../../editing/holdProject';
import { Preview } from '../../editing/Preview';
import type { ScreenProps } from '../../navigation';
import { usePalette } from '../../theme/usePalette';
import { DonePanel } from './DonePanel';
import { ExportStore } from './ExportStore';
import { OptionsPanel } from './OptionsPanel';
import { ProgressPanel } from './ProgressPanel';
import { useProject } from './useProject';

const Step = observer(function Step({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation('exporting');
  const { state } = store;
  const cancel = (): void => store.cancel();
  switch (state.status) {
    case 'draft':
    case 'failed':
      return <OptionsPanel store={store} />;
    case 'exporting':
      return (
        <>
          <ProgressPanel progress={state.progress} leftMs={state.leftMs} onCancel={cancel} />
          <LeaveGuard
            title={t('leave.title')}
            text={t('leave.text')}
            confirmLabel={t('leave.confirm')}
            cancelLabel={t('leave.cancel')}
            onLeave={cancel}
          />
        </>
      );
    case 'done':
      return <DonePanel projectId={store.project.id} result={state.result} delivery={state.delivery} />;
  }
});

function Export({ project }: { project: Project }): ReactElement {
  const { stage } = usePalette();
  const [store] = useState(() => new ExportStore(project));
  useEffect(() => () => store.cancel(), [store]);
  useEffect(() => holdProject(project.id).release, [project.id]);
  return (
    <>
      <View style={[styles.stage, { backgroundColor: stage }]}>
        <Preview project={project} />
      </View>
      <Step store={store} />
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('exporting');
  const project = useProject(route.params.projectId);
  return (
    <Screen>
      <Header title={t('title')} />
      {project === 'gone' && <EmptyState picture={<BlankPrint icon={Film} />} title={t('projectGone')} />}
      {typeof project === 'object' && <Export key={project.id} project={project} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, minHeight: 160 } });
