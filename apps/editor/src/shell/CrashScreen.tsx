import { toProblem } from '@video-stamp/model';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { BlankPrint } from '../components/Print';
import { Screen } from '../components/Screen';
import { problemParts } from '../i18n';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const [what, why] = problemParts(toProblem(error));
  return (
    <Screen>
      <EmptyState picture={<BlankPrint icon={CircleAlert} />} title={what} text={why}>
        <Button variant="primary" label={t('retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
