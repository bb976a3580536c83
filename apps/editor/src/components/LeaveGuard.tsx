import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

type Props = { title: string; text: string; confirmLabel: string; cancelLabel?: string; onLeave?(): void };

/** While it is mounted, leaving the screen asks first. */
export function LeaveGuard({ onLeave, ...words }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setAsked(data.action));
  return (
    asked && (
      <ConfirmDialog
        {...words}
        onCancel={() => setAsked(null)}
        onConfirm={() => {
          navigation.dispatch(asked);
          onLeave?.();
        }}
      />
    )
  );
}
