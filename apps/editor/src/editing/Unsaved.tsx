import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../components/LeaveGuard';
import type { EditorStore } from './EditorStore';
import { StageAlert } from './StageAlert';

/** Shows that a save failed, and asks before the edit is left behind. */
export const Unsaved = observer(function Unsaved({ editor }: { editor: EditorStore }): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  if (!editor.saveFailed) return null;
  return (
    <>
      <StageAlert text={t('unsaved.banner')} action={{ label: t('common:retry'), onPress: () => void editor.save() }} />
      <LeaveGuard title={t('unsaved.title')} text={t('unsaved.text')} confirmLabel={t('unsaved.leave')} />
    </>
  );
});
