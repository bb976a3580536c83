import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { problemText } from '../../../i18n';
import { LowSpace } from '../LowSpace';
import { OptionFields } from '../OptionFields';
import { Actions, Panel } from '../Panel';
import { PreviewStage } from '../PreviewStage';
import type { BatchExportStore } from './BatchExportStore';
import { batchForecast } from './forecast';
import { noticeLines } from './noticeLines';

export const BatchOptions = observer(function BatchOptions({ store }: { store: BatchExportStore }): ReactElement {
  const { t } = useTranslation(['batchExport', 'exporting']);
  const { batch, options, problem } = store;
  const forecast = useMemo(() => batchForecast(batch, options), [batch, options]);
  const first = batch.tasks[0]?.task;
  const stale = new Set(batch.staleFor(store.recipe));
  const done = batch.having('done');
  const kept = done.filter((row) => !stale.has(row)).length;
  const total = batch.tasks.length;
  const leftOut = batch.rows.length - total;
  const files = [t('files', { count: total }), ...(leftOut > 0 ? [t('leftOut', { count: leftOut })] : [])];
  return (
    <>
      <PreviewStage
        counter={first?.counter}
        project={{ ...batch.project, ...(first && { sources: [first.source], edit: first.edit }) }}
      />
      <Panel
        actions={
          <Actions>
            <Button
              variant="primary"
              label={t(problem ? 'exporting:retry' : 'exporting:start')}
              disabled={!first}
              onPress={() => void store.start()}
            />
          </Actions>
        }
      >
        {problem && <Banner kind="error" text={t('exporting:failed', { reason: problemText(problem) })} />}
        {forecast.timeless > 0 && <Banner kind="error" text={t('timeless', { count: forecast.timeless })} />}
        {first && <LowSpace bytes={forecast.bytes * (1 - kept / total)} />}
        {kept > 0 && <Banner kind="info" text={t('kept', { done: kept, total })} />}
        {done.length > kept && <Banner kind="warning" text={t('changed', { count: done.length - kept })} />}
        {noticeLines(forecast.files).map((text) => (
          <Banner key={text} kind="warning" text={text} />
        ))}
        {forecast.largest && (
          <OptionFields
            options={options}
            onChoose={(patch) => store.choose(patch)}
            forecast={forecast}
            formats={forecast.formats}
            facts={[...files, t('upTo', forecast.largest)]}
          />
        )}
      </Panel>
    </>
  );
});
