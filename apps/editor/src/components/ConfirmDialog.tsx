import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, dialogAction } from './Dialog';
import { Text } from './Text';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before something is lost, for as long as it is mounted. `Alert.alert` does nothing on the web. */
export function ConfirmDialog({ title, text, confirmLabel, cancelLabel, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} style={dialogAction} />
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} style={dialogAction} />
        </>
      }
    >
      <Text tone="muted">{text}</Text>
    </Dialog>
  );
}
