import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Actions } from '../Panel';
import { Progress } from '../Progress';
import { useCalmly } from '../useCalmly';
import type { BatchExportStore } from './BatchExportStore';
import { BATCH_EVERY_MS, FileList } from './FileList';

type Props = { store: BatchExportStore };

type Figures = Pick<BatchExportStore, 'activity' | 'progress' | 'leftMs'> & { done: number };

const figuresOf = ({ activity, progress, leftMs, batch }: BatchExportStore): Figures => ({
  activity,
  progress,
  leftMs,
  done: batch.settled,
});

function Overall({ store }: Props): ReactElement {
  const { t } = useTranslation(['batchExport', 'exporting']);
  const { activity, progress, leftMs, done } = useCalmly(store, figuresOf, BATCH_EVERY_MS);
  const total = store.batch.tasks.length;
  const titles = {
    exporting: t('ofTotal', { done, total }),
    packing: t('packing'),
    saving: t('exporting:saving'),
  };
  return (
    <Progress
      title={titles[activity ?? 'exporting']}
      progress={progress}
      leftMs={leftMs}
      leaveText={t('leave')}
      onLeave={() => store.cancel()}
    />
  );
}

export function BatchProgress({ store }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FileList store={store}>
        <Overall store={store} />
      </FileList>
      <Actions>
        <Button label={t('cancel')} onPress={() => store.cancel()} />
      </Actions>
    </>
  );
}
