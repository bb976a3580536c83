import { useNavigation } from '@react-navigation/native';
import { MAX_BATCH_FILES, SLIDE_COUNT } from '@video-stamp/model';
import FileX from 'lucide-react-native/icons/file-x';
import Folder from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BlankPrint } from '../../components/Print';
import { ProgressReadout } from '../../components/ProgressReadout';
import { Spinner } from '../../components/Spinner';
import { problemParts } from '../../i18n';
import { picker } from '../../platform/picker';
import { onStage } from '../../theme/tokens';
import { BatchReview } from './BatchReview';
import type { ImportStore } from './ImportStore';

export const ImportSteps = observer(function ImportSteps({ store }: { store: ImportStore }): ReactElement {
  const { t } = useTranslation(['importing', 'common', 'slideshow', 'batch']);
  const navigation = useNavigation();
  const { state, onlyGifs } = store;
  const openLibrary = (): void => void store.fromLibrary();
  const library = !onlyGifs && (
    <Button variant="primary" icon={Images} label={t('fromLibrary')} onPress={openLibrary} />
  );
  const files = (
    <Button
      variant={onlyGifs ? 'primary' : 'secondary'}
      icon={Folder}
      label={t('fromFiles')}
      onPress={() => void store.fromFiles()}
    />
  );
  const cancel = <Button label={t('common:cancel')} onPress={() => navigation.goBack()} />;

  switch (state.status) {
    case 'choosing':
      return (
        <EmptyState
          picture={<BlankPrint icon={Images} />}
          title={
            store.batch
              ? t('slideshow:importing.title', SLIDE_COUNT)
              : store.takesMany
                ? t('batch:importing.title', { most: MAX_BATCH_FILES })
                : t(onlyGifs ? 'titleForGif' : 'title')
          }
          text={t(picker.libraryHidesDetails && !onlyGifs ? 'textWhereLibraryHides' : 'text')}
        >
          {library}
          {files}
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState picture={<BlankPrint icon={Lock} />} title={t('denied.title')} text={t('denied.text')}>
          <Button variant="primary" label={t('common:openSettings')} onPress={() => void picker.openSettings()} />
          {files}
          <Button variant="quiet" label={t('denied.checkAgain')} onPress={openLibrary} />
        </EmptyState>
      );
    case 'failed': {
      const [what, why] = problemParts(state.problem);
      return (
        <EmptyState picture={<BlankPrint icon={FileX} />} title={what} text={why} detail={state.name}>
          {library}
          {files}
        </EmptyState>
      );
    }
    case 'review':
      return <BatchReview store={store} adoption={state.adoption} />;
    case 'gathering': {
      const title = t(store.takesMany ? 'batch:importing.reading' : 'slideshow:reading', state.progress);
      const { number, total, name } = state.progress;
      return (
        <EmptyState
          picture={<ProgressReadout label={title} progress={(number - 1) / total} />}
          title={title}
          detail={name}
        >
          {cancel}
        </EmptyState>
      );
    }
    case 'copying':
    case 'reading':
      return (
        <EmptyState
          picture={
            <BlankPrint>
              <Spinner size="large" color={onStage.muted} />
            </BlankPrint>
          }
          title={t(state.status)}
          detail={state.name}
        >
          {cancel}
        </EmptyState>
      );
  }
});
