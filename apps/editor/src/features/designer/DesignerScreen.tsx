import { toProblem, type Problem, type Template, type UnnamedDraft } from '@video-stamp/model';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { drafts } from '../../data/drafts';
import { templates } from '../../data/templates';
import { Waiting } from '../../editing/Waiting';
import { problemText } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Designer } from './Designer';

type Opening =
  | { status: 'loading' }
  | { status: 'open'; template: Template | null; draft: UnnamedDraft | null }
  | { status: 'failed'; problem?: Problem };

async function open(templateId: string | undefined): Promise<Opening> {
  const template = templateId ? await templates.find(templateId) : null;
  if (templateId && !template) return { status: 'failed' };
  return { status: 'open', template, draft: await drafts.find(template?.id) };
}

export function DesignerScreen({ route, navigation }: ScreenProps<'Designer'>): ReactElement {
  const { t } = useTranslation('designer');
  const { templateId, forProjectId } = route.params ?? {};
  const [opening, setOpening] = useState<Opening>({ status: 'loading' });

  useEffect(() => {
    open(templateId).then(setOpening, (error: unknown) => setOpening({ status: 'failed', problem: toProblem(error) }));
  }, [templateId]);

  const leave = useCallback(
    ({ id }: Template): void =>
      forProjectId
        ? navigation.popTo('Watermark', { projectId: forProjectId, applyTemplateId: id })
        : navigation.goBack(),
    [navigation, forProjectId],
  );

  if (opening.status === 'open')
    return <Designer key={opening.template?.id} template={opening.template} draft={opening.draft} onSaved={leave} />;
  return (
    <Screen>
      <Header />
      {opening.status === 'loading' ? (
        <Waiting />
      ) : (
        <EmptyState title={t('gone.title')} text={opening.problem ? problemText(opening.problem) : t('gone.text')}>
          <Button variant="primary" label={t('gone.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
