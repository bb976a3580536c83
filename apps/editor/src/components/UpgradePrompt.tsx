import { useNavigation } from '@react-navigation/native';
import { FREE_LIMITS } from '@video-stamp/model';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

export type UpgradeReason = 'resolution' | 'mark' | 'templates';

type Props = {
  reason: UpgradeReason;
  /** After "Upgrade" it waits for the user's return, since a dialog that took this one's place would cover that screen. */
  onClose(): void;
};

/** Says what needs Pro, for as long as it is mounted. The Upgrade screen opens on top, so unsaved work stays. */
export function UpgradePrompt({ reason, onClose }: Props): ReactElement | null {
  const { t } = useTranslation('limits');
  const navigation = useNavigation();
  const [away, setAway] = useState(false);
  useEffect(() => navigation.addListener('focus', onClose), [navigation, onClose]);
  if (away) return null;

  const upgrade = (): void => {
    setAway(true);
    navigation.navigate('Upgrade');
  };
  return (
    <ConfirmDialog
      variant="primary"
      title={t(`${reason}.title`)}
      text={t(`${reason}.text`, FREE_LIMITS)}
      confirmLabel={t('upgrade')}
      cancelLabel={t('notNow')}
      onConfirm={upgrade}
      onCancel={onClose}
    />
  );
}
