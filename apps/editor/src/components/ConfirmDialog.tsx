import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import { Text } from './Text';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `primary` is for a question where nothing can be lost. */
  variant?: 'danger' | 'primary';
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before going on, for as long as it is mounted. `Alert.alert` does nothing on the web. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      confirm={{ label: confirmLabel, variant, onPress: onConfirm }}
      closeLabel={cancelLabel}
      onClose={onCancel}
    >
      <Text tone="muted">{text}</Text>
    </Dialog>
  );
}
