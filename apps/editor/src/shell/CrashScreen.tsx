import { describeError } from '@video-stamp/model';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { BlankPrint } from '../components/Print';
import { Screen } from '../components/Screen';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState picture={<BlankPrint />} title={t('crashed')} text={describeError(error)}>
        <Button variant="primary" label={t('retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
