import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

type Props = { text: string; onAllow(): void; onRefuse(): void };

export function LowerResolutionDialog({ text, onAllow, onRefuse }: Props): ReactElement {
  const { t } = useTranslation('exporting');
  return (
    <ConfirmDialog
      variant="primary"
      title={t('lower.title')}
      text={text}
      confirmLabel={t('lower.confirm')}
      onConfirm={onAllow}
      onCancel={onRefuse}
    />
  );
}
