import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { problemText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import type { ExportStore } from './ExportStore';
import { formatOf } from './forecast';
import { Group } from './Group';
import { LowerResolutionDialog } from './LowerResolutionDialog';
import { OptionFields } from './OptionFields';
import { Panel } from './Panel';
import { Warnings } from './Warnings';

export const OptionsPanel = observer(function OptionsPanel({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation(['exporting', 'slideshow']);
  const { project, options, forecast, state } = store;
  const { plan } = forecast;
  const start = t(state.status === 'failed' ? 'retry' : 'start');
  return (
    <Panel
      actions={<Button variant="primary" label={start} disabled={store.lacksTime} onPress={() => void store.start()} />}
    >
      <Warnings store={store} />
      {state.status === 'failed' && state.asksToLower && (
        <LowerResolutionDialog
          text={problemText(state.problem)}
          onAllow={() => void store.start({ allowLowerResolution: true })}
          onRefuse={() => store.refuseToLower()}
        />
      )}
      {plan.kind === 'video' && (
        <Group
          name={t('length.label')}
          result={t(`length.${plan.sound.kind}`, { length: lengthText(plan.durationMs) })}
        />
      )}
      {plan.kind === 'slideshow' && (
        <Group
          name={t('length.label')}
          result={t(`slideshow:length.${project.show?.settings.musicUri ? 'music' : 'silent'}`, {
            length: lengthText(plan.durationMs),
          })}
        />
      )}
      <OptionFields
        options={options}
        onChoose={(patch) => store.choose(patch)}
        forecast={forecast}
        formats={[formatOf(project)]}
        dimensions={t('pixels', plan.size)}
      />
    </Panel>
  );
});
