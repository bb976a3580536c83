import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { gallery } from '../../../platform/gallery';
import { settingsStore } from '../../../stores/settings';
import { DeliveryTrouble } from '../DeliveryTrouble';
import { LowerResolutionDialog } from '../LowerResolutionDialog';
import { Outcome } from '../Outcome';
import { Actions } from '../Panel';
import { useFinish } from '../useFinish';
import type { BatchExportStore } from './BatchExportStore';
import { FileList } from './FileList';

export const BatchResult = observer(function BatchResult({ store }: { store: BatchExportStore }): ReactElement {
  const { t } = useTranslation(['batchExport', 'exporting', 'projects']);
  const finish = useFinish();
  const { batch, problem, denied } = store;
  const zips = gallery.together.by === 'zip';
  const done = batch.having('done').length;
  const failed = batch.rows.filter(({ status }) => status === 'failed').length;
  const canRetry = batch.having('failed').length > 0;
  const unsaved = store.unsaved.length > 0;
  const unsure = batch.rows.filter(({ phase }) => phase === 'unsure').length;
  const next = unsaved
    ? { label: t('exporting:saveAgain'), onPress: () => void (zips ? store.sendAll() : store.save()) }
    : canRetry && { label: t('exporting:retry'), onPress: () => void store.retry() };
  const summary = [
    t('exported', { count: done }),
    ...(failed > 0 ? [t('failed', { count: failed })] : []),
    ...(unsure > 0 ? [t('toCheck', { count: unsure })] : []),
  ];
  return (
    <>
      <FileList store={store}>
        <Outcome status={done === 0 ? 'failed' : unsaved ? 'unsaved' : 'saved'} summary={summary.join(' · ')} />
        <DeliveryTrouble problem={problem} denied={denied} />
        {settingsStore.values.removeExportedOriginals && !canRetry && (
          <Banner kind="info" text={t('projects:willRemove')} />
        )}
      </FileList>
      {store.asksToLower && (
        <LowerResolutionDialog
          text={t('tooLarge', { count: store.tooLarge.length })}
          onAllow={() => void store.retry({ allowLowerResolution: true })}
          onRefuse={() => store.refuseToLower()}
        />
      )}
      <Actions>
        <Button
          icon={zips ? Download : Share}
          label={t(zips ? 'zip' : 'shareAll')}
          disabled={done === 0}
          onPress={() => void store.sendAll()}
        />
        <Button icon={FileText} label={t('report')} onPress={() => void store.sendReport()} />
        <Button variant={next ? 'secondary' : 'primary'} label={t('exporting:done')} onPress={finish} />
        {next && <Button variant="primary" {...next} />}
      </Actions>
    </>
  );
});
