import { templateNameProblem, tidyTemplateName, toProblem, type Problem } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '../i18n';
import { TextField } from './controls/TextField';
import { Dialog } from './Dialog';
import { UpgradePrompt } from './UpgradePrompt';

type Props = {
  initialName: string;
  /** Gets a valid name. If its promise rejects, the reason is shown and the name stays as typed. */
  onSave(name: string): void | Promise<unknown>;
  onCancel(): void;
};

function NameForm({ initialName, onSave, onCancel }: Props): ReactElement {
  const { t } = useTranslation('templates');
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [saving, setSaving] = useState(false);

  function change(typed: string): void {
    setName(typed);
    setProblem(typed.trim() ? templateNameProblem(typed) : null);
  }

  async function save(): Promise<void> {
    const wrong = templateNameProblem(name);
    setProblem(wrong);
    if (wrong || saving) return;
    setSaving(true);
    try {
      await onSave(tidyTemplateName(name));
    } catch (error) {
      setProblem(toProblem(error));
    }
    setSaving(false);
  }

  if (problem?.code === 'template-limit') return <UpgradePrompt reason="templates" onClose={() => setProblem(null)} />;
  return (
    <Dialog
      title={t('name.title')}
      onClose={onCancel}
      confirm={{ label: t('name.save'), busy: saving, onPress: () => void save() }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        label={t('name.label')}
        value={name}
        error={problem ? problemText(problem) : undefined}
        onChange={change}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}

/** Asks for a template's name, starting afresh each time that it is shown. */
export const TemplateNameDialog = ({ visible, ...form }: Props & { visible: boolean }): ReactElement | null =>
  visible ? <NameForm {...form} /> : null;
