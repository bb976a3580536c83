import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import type { Project } from '../../../data/projects.types';
import { holdProject } from '../../../editing/holdProject';
import { useCalmly } from '../useCalmly';
import { BatchExportStore } from './BatchExportStore';
import { BatchOptions } from './BatchOptions';
import { BatchProgress } from './BatchProgress';
import { BatchResult } from './BatchResult';

const STEPS = { options: BatchOptions, working: BatchProgress, result: BatchResult };

const stepOf = ({ activity, step }: BatchExportStore): keyof typeof STEPS => (activity ? 'working' : step);

function Steps({ store }: { store: BatchExportStore }): ReactElement {
  const { t } = useTranslation(['exporting', 'batchExport']);
  const step = useCalmly(store, stepOf);
  const Step = STEPS[step];
  return (
    <>
      <Header title={t('title')}>
        {step === 'result' && !store.batch.rows.some(({ item }) => item.source?.removed) && (
          <IconButton icon={SlidersHorizontal} label={t('batchExport:options')} onPress={() => store.show('options')} />
        )}
      </Header>
      <Step store={store} />
    </>
  );
}

export function BatchExport({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('exporting');
  const [store, setStore] = useState<BatchExportStore | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const open = new AbortController();
    const hold = holdProject(project.id);
    hold.ready.then(() => BatchExportStore.open(project, open.signal)).then(setStore, showBoundary);
    return () => {
      open.abort();
      hold.release();
    };
  }, [project, showBoundary]);
  return store ? <Steps store={store} /> : <Header title={t('title')} />;
}
