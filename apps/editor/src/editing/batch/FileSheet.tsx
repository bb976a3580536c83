import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choice } from '../../components/controls/Choice';
import { Sheet } from '../../components/controls/Sheet';
import { Toggle } from '../../components/controls/Toggle';
import { problemText } from '../../i18n';
import { byFiles } from '../../i18n/byFiles';
import type { BatchStore } from './BatchStore';

type Props = { batch: BatchStore; onClose(): void };

export const FileSheet = observer(function FileSheet({ batch, onClose }: Props): ReactElement {
  const { t } = useTranslation('batch');

  const { leftOut, adjustments: own } = batch.choices;
  const unopened = batch.unopened.flatMap(({ name, problem }) =>
    problem ? [{ file: name, text: problemText(problem) }] : [],
  );
  return (
    <Sheet title={t('scope.label')} onClose={onClose}>
      <Choice
        label={t('scope.label')}
        options={(['all', 'one'] as const).map((value) => ({ value, label: t(`scope.${value}`) }))}
        value={batch.scope}
        onChange={(scope) => {
          batch.setScope(scope);
          onClose();
        }}
      />
      <Toggle label={t('leaveOut')} value={leftOut} onChange={(value) => batch.setLeftOut([batch.index], value)} />
      {own?.layers && <Button compact label={t('sharedLook')} onPress={() => batch.share('layers')} />}
      {(own?.time ?? own?.clock) && (
        <Button compact label={t('dropOwnTime')} onPress={() => batch.share('time', 'clock')} />
      )}
      {byFiles(unopened).map((text) => (
        <Banner key={text} kind="warning" text={text} />
      ))}
    </Sheet>
  );
});
