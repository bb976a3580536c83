import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/controls/TextField';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { purchases } from '../../stores/purchases';
import { useRequest } from './useRequest';

const LONGEST_CODE = 64;

/** Asks after this device as it opens, and takes a code for a purchase that was made elsewhere. */
export function RestoreDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['upgrade', 'common']);
  const { state, run } = useRequest();
  const [code, setCode] = useState('');
  /** The code that was last submitted. */
  const [tried, setTried] = useState<string>();
  useEffect(() => void run(() => purchases.restore()), [run]);

  const typed = code.trim();
  const busy = state.status === 'busy' || state.status === 'idle';
  const submit = (): void => {
    if (busy) return;
    setTried(typed);
    if (typed !== '') void run(() => purchases.restore(typed));
  };
  const retry = { label: t('common:retry'), onPress: () => void run(() => purchases.restore(tried || undefined)) };
  const unknown = state.status === 'not-found' ? t('restore.codeUnknown') : undefined;
  const error = typed === '' ? t('restore.codeMissing') : unknown;
  return (
    <Dialog
      title={t('restore.title')}
      onClose={onClose}
      confirm={{ label: t('restore.submit'), busy, onPress: submit }}
    >
      {state.status === 'failed' ? (
        <Banner kind="error" text={t(`failures.${state.reason}`)} action={retry} />
      ) : (
        <Text role="status" tone="muted">
          {t(busy ? 'restore.looking' : 'restore.notOnDevice')}
        </Text>
      )}
      <TextField
        label={t('restore.code')}
        aria-label={t('restore.codeName')}
        value={code}
        error={tried === typed ? error : undefined}
        maxLength={LONGEST_CODE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChange={setCode}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
