import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { problemText } from '../../i18n';
import { lengthText } from '../../i18n/times';
import type { ExportStore } from './ExportStore';
import { formatOf } from './forecast';
import { LowerResolutionDialog } from './LowerResolutionDialog';
import { OptionFields } from './OptionFields';
import { Actions, Panel } from './Panel';
import { Warnings } from './Warnings';

export const OptionsPanel = observer(function OptionsPanel({ store }: { store: ExportStore }): ReactElement {
  const { t } = useTranslation(['exporting', 'slideshow']);
  const { project, options, forecast, problem } = store;
  const { plan } = forecast;
  const facts: string[] = [t('pixels', plan.size)];
  if (plan.kind === 'video') facts.push(t(`length.${plan.sound.kind}`, { length: lengthText(plan.durationMs) }));
  if (plan.kind === 'slideshow') {
    const sound = project.show?.settings.musicUri ? 'music' : 'silent';
    facts.push(t(`slideshow:length.${sound}`, { length: lengthText(plan.durationMs) }));
  }
  const start = t(problem ? 'retry' : 'start');
  return (
    <Panel
      actions={
        <Actions>
          <Button variant="primary" label={start} disabled={store.lacksTime} onPress={() => void store.start()} />
        </Actions>
      }
    >
      <Warnings store={store} />
      {problem && store.asksToLower && (
        <LowerResolutionDialog
          text={problemText(problem)}
          onAllow={() => void store.start({ allowLowerResolution: true })}
          onRefuse={() => store.refuseToLower()}
        />
      )}
      <OptionFields
        options={options}
        onChoose={(patch) => store.choose(patch)}
        forecast={forecast}
        formats={[formatOf(project)]}
        facts={facts}
      />
    </Panel>
  );
});
