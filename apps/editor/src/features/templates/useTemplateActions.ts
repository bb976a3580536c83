import { nameOfCopy, toProblem, type Template } from '@video-stamp/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { templates } from '../../data/templates';
import { problemText } from '../../i18n';
import { exportTemplate } from './exportTemplate';
import { importTemplate } from './importTemplate';

type Outcome = { kind: 'info' | 'error'; text: string };

type Actions = Record<'duplicate' | 'export' | 'remove', (template: Template) => void> & {
  import(): void;
  busy: boolean;
  /** What there is to say of the last action. */
  outcome: Outcome | null;
  dismiss(): void;
};

export function useTemplateActions(all: readonly Template[]): Actions {
  const { t } = useTranslation('templates');
  const [running, setRunning] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function run(work: () => Promise<string | void>): void {
    setOutcome(null);
    setRunning((count) => count + 1);
    work()
      .then((text) => text && setOutcome({ kind: 'info', text }))
      .catch((error: unknown) => setOutcome({ kind: 'error', text: problemText(toProblem(error)) }))
      .finally(() => setRunning((count) => count - 1));
  }

  const ending = (number: number): string => (number === 1 ? t('copyEnding.first') : t('copyEnding.later', { number }));

  return {
    busy: running > 0,
    outcome,
    dismiss: () => setOutcome(null),
    remove: ({ id }) => run(() => templates.remove(id)),
    duplicate: (template) =>
      run(async () => {
        const taken = all.map(({ name }) => name);
        await templates.save({ ...template, name: nameOfCopy(template.name, taken, ending) });
      }),
    export: (template) =>
      run(async () => {
        if ((await exportTemplate(template)) === 'downloaded') return t('downloaded', { name: template.name });
      }),
    import: () =>
      run(async () => {
        const template = await importTemplate();
        if (template) return t('imported', { name: template.name });
      }),
  };
}
