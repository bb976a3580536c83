import { spaceNeeded } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useRoom } from './useRoom';
import { sizeText } from './words';

/** Warns if there may be no room to export so many bytes. */
export function LowSpace({ bytes }: { bytes: number }): ReactElement | null {
  const { t } = useTranslation('exporting');
  const needed = spaceNeeded(bytes);
  return useRoom(needed) ? null : <Banner kind="warning" text={t('lowSpace', { size: sizeText(t, needed) })} />;
}
