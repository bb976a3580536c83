import type { Template } from '@video-stamp/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TemplateNameDialog } from '../../components/TemplateNameDialog';
import { templates } from '../../data/templates';
import { TemplateMenu, type MenuAction } from './TemplateMenu';

type Props = { template: Template; onAct(action: Exclude<MenuAction, 'rename'>): void; onClose(): void };

/** A template's menu, and the questions that it leads to. */
export function TemplateOptions({ template, onAct, onClose }: Props): ReactElement {
  const { t } = useTranslation('templates');
  const [asking, setAsking] = useState<'rename' | 'remove' | null>(null);
  const { id, name } = template;

  function act(action: Exclude<MenuAction, 'rename'>): void {
    onClose();
    onAct(action);
  }

  if (asking === 'rename')
    return (
      <TemplateNameDialog
        visible
        initialName={name}
        onSave={(typed) => templates.rename(id, typed).then(onClose)}
        onCancel={onClose}
      />
    );
  if (asking === 'remove')
    return (
      <ConfirmDialog
        title={t('remove.title')}
        text={t('remove.text', { name })}
        confirmLabel={t('actions.remove')}
        onConfirm={() => act('remove')}
        onCancel={onClose}
      />
    );
  return (
    <TemplateMenu
      template={template}
      onChoose={(action) => (action === 'rename' || action === 'remove' ? setAsking(action) : act(action))}
      onClose={onClose}
    />
  );
}
