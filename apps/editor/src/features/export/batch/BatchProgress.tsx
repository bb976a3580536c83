import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Actions } from '../Panel';
import { Progress } from '../Progress';
import type { BatchExportStore } from './BatchExportStore';
import { FileList } from './FileList';
import { useCalmly } from './useCalmly';

type Props = { store: BatchExportStore };

type Figures = Pick<BatchExportStore, 'progress' | 'leftMs'> & { done: number };

const figuresOf = ({ progress, leftMs, batch }: BatchExportStore): Figures => ({
  progress,
  leftMs,
  done: batch.settled,
});

const Overall = observer(function Overall({ store }: Props): ReactElement {
  const { t } = useTranslation(['batchExport', 'exporting']);
  const { batch, activity } = store;
  const { progress, leftMs, done } = useCalmly(store, figuresOf);
  const total = batch.tasks.length;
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
});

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
