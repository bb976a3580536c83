import { SLIDE_COUNT } from '@video-stamp/model';
import Folder from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BlankPrint } from '../../components/Print';
import type { Adoption } from '../../editing/slides/adoptPhotos';
import { leftOutTexts } from '../../editing/slides/leftOutTexts';
import type { ImportStore } from './ImportStore';

/** Says why a pick did not lead straight to the slideshow, and offers the ways on. */
export function BatchReview({ store, adoption }: { store: ImportStore; adoption: Adoption }): ReactElement {
  const { t } = useTranslation(['slideshow', 'importing']);
  const photos = adoption.slides.length;
  const enough = photos >= SLIDE_COUNT.min;
  return (
    <EmptyState
      picture={<BlankPrint icon={Images} />}
      title={enough ? t('importing.ready', { photos }) : t(photos === 0 ? 'importing.none' : 'importing.one')}
      text={photos === 1 ? t('importing.oneText') : undefined}
    >
      {leftOutTexts(adoption).map((text) => (
        <Banner key={text} kind="warning" text={text} />
      ))}
      {enough && <Button variant="primary" label={t('importing.proceed')} onPress={() => void store.proceed()} />}
      {photos < SLIDE_COUNT.max && (
        <>
          <Button
            variant={enough ? 'secondary' : 'primary'}
            icon={Images}
            label={t('importing:fromLibrary')}
            onPress={() => void store.fromLibrary()}
          />
          <Button icon={Folder} label={t('importing:fromFiles')} onPress={() => void store.fromFiles()} />
        </>
      )}
    </EmptyState>
  );
}
