import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog, dialogAction } from '../../components/Dialog';
import { Text } from '../../components/Text';

type Props = { text: string; onAllow(): void; onRefuse(): void };

export function LowerResolutionDialog({ text, onAllow, onRefuse }: Props): ReactElement {
  const { t } = useTranslation(['exporting', 'common']);
  return (
    <Dialog
      title={t('lower.title')}
      onClose={onRefuse}
      actions={
        <>
          <Button label={t('common:cancel')} onPress={onRefuse} style={dialogAction} />
          <Button label={t('lower.confirm')} variant="primary" onPress={onAllow} style={dialogAction} />
        </>
      }
    >
      <Text tone="muted">{text}</Text>
    </Dialog>
  );
}
