import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** While it is mounted, leaving the screen asks first. */
export function LeaveGuard({ onLeave }: { onLeave(): void }): ReactElement | null {
  const { t } = useTranslation('exporting');
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setAsked(data.action));
  return (
    asked && (
      <ConfirmDialog
        title={t('leave.title')}
        text={t('leave.text')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onCancel={() => setAsked(null)}
        onConfirm={() => {
          navigation.dispatch(asked);
          onLeave();
        }}
      />
    )
  );
}
