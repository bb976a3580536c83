import { useNavigation } from '@react-navigation/native';
import { mayAddTemplate, nameOfCopy, toProblem, type Template } from '@video-stamp/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { templates } from '../../data/templates';
import { problemText } from '../../i18n';
import { entitlementStore } from '../../stores/entitlement';
import { saveTemplate } from '../../stores/saveTemplate';
import { exportTemplate } from './exportTemplate';
import { importTemplate } from './importTemplate';

type Outcome = { kind: 'info' | 'error'; text: string };

type Actions = Record<'use' | 'duplicate' | 'export' | 'remove', (template: Template) => void> & {
  import(): void;
  busy: boolean;
  /** What there is to say of the last action. */
  outcome: Outcome | null;
  /** Whether the last action was refused for want of Pro. */
  needsPro: boolean;
  dismiss(): void;
};

export function useTemplateActions(all: readonly Template[]): Actions {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const [running, setRunning] = useState(0);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [needsPro, setNeedsPro] = useState(false);

  function fail(error: unknown): void {
    const problem = toProblem(error);
    if (problem.code === 'template-limit') setNeedsPro(true);
    else setOutcome({ kind: 'error', text: problemText(problem) });
  }

  function run(work: () => Promise<string | void>): void {
    setOutcome(null);
    setRunning((count) => count + 1);
    work()
      .then((text) => text && setOutcome({ kind: 'info', text }))
      .catch(fail)
      .finally(() => setRunning((count) => count - 1));
  }

  const ending = (number: number): string => (number === 1 ? t('copyEnding.first') : t('copyEnding.later', { number }));

  return {
    busy: running > 0,
    outcome,
    needsPro,
    dismiss() {
      setOutcome(null);
      setNeedsPro(false);
    },
    use: ({ id }) => navigation.navigate('Import', { tool: 'watermark', applyTemplateId: id }),
    remove: ({ id }) => run(() => templates.remove(id)),
    duplicate: (template) =>
      run(async () => {
        const taken = all.map(({ name }) => name);
        await saveTemplate({ ...template, name: nameOfCopy(template.name, taken, ending) });
      }),
    export: (template) =>
      run(async () => {
        if ((await exportTemplate(template)) === 'downloaded') return t('downloaded', { name: template.name });
      }),
    import: () =>
      run(async () => {
        // Saves the user from looking for a file that would then be refused.
        if (!mayAddTemplate(entitlementStore.value, all.length)) return setNeedsPro(true);
        const template = await importTemplate();
        if (template) return t('imported', { name: template.name });
      }),
  };
}
