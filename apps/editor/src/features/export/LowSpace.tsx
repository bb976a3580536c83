import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useRoom } from './useRoom';
import { sizeText } from './words';

/** A file is written once in the app and once more in the gallery. */
const COPIES = 2;

/** Warns if there may be no room to export so many bytes. */
export function LowSpace({ bytes }: { bytes: number }): ReactElement | null {
  const { t } = useTranslation('exporting');
  const needed = COPIES * bytes;
  return useRoom(needed) ? null : <Banner kind="warning" text={t('lowSpace', { size: sizeText(t, needed) })} />;
}
