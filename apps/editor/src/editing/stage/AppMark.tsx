import { appMarkOn, type Size } from '@video-stamp/model';
import { compareStructural } from 'mobx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Mark } from './Mark';

/** The mark of a free export. It takes no touches. */
export const AppMark = memo(function AppMark({ frame }: { frame: Size }): ReactElement {
  const { t } = useTranslation('limits');
  return <Mark label={t('appMark')} layer={appMarkOn(frame)} frame={frame} />;
}, compareStructural);
