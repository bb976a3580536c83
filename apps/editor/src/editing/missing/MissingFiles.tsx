import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder-open';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Music from 'lucide-react-native/icons/music';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { BlankPrint } from '../../components/Print';
import { hasResult, resultRoute } from '../../components/projects/describe';
import type { Missing } from '../../data/missing';
import type { Project } from '../../data/projects.types';
import { problemText } from '../../i18n';
import { nameOf } from '../../platform/pathParts';
import { Search } from './Search';

const MOST_NAMES = 10;

type Props = { project: Project; missing: Missing; onReopen(despiteMissing: boolean): void };

/** Stands in for an editor whose files are gone, and offers to find them: first the pictures, then the sound. */
export const MissingFiles = observer(function MissingFiles({ project, missing, onReopen }: Props): ReactElement {
  const { t } = useTranslation(['projects', 'importing', 'batch']);
  const navigation = useNavigation();
  const [search] = useState(() => new Search(project, missing, () => onReopen(false)));
  const { state } = search;
  const { sources, sound = '' } = missing;
  const count = sources.length;
  const disabled = state.status === 'reading';
  const { batchSize } = project;
  const gif = sources.every(({ info }) => info.kind === 'gif');
  const names = sources.slice(0, MOST_NAMES).map(({ name }) => name);
  const why = sources.every(({ removed }) => removed) ? 'removed' : 'lost';
  const others = state.status === 'asking' ? state.pairs.filter(({ same }) => !same) : [];
  return (
    <EmptyState
      picture={<BlankPrint icon={count > 0 ? ImageOff : Music} />}
      title={t(count > 0 ? 'missing.title' : 'missing.sound.title')}
      text={
        batchSize && count > 1
          ? t(`batch:missing.${why}`)
          : count > 0
            ? t(`missing.${why}`, { count })
            : t('missing.sound.text')
      }
      detail={count > 0 ? [...names, ...(count > MOST_NAMES ? ['…'] : [])].join(', ') : nameOf(sound)}
    >
      {state.status === 'failed' && <Banner kind="error" text={problemText(state.problem)} />}
      {state.status === 'unmatched' && (
        <Banner kind="error" text={t(batchSize ? 'batch:missing.unmatched' : 'missing.unmatched')} />
      )}
      {disabled && <Banner kind="info" text={t('importing:reading')} />}
      {count > 0 && !gif && (
        <Button
          variant="primary"
          icon={Images}
          label={t('importing:fromLibrary')}
          disabled={disabled}
          onPress={() => void search.findSources('fromLibrary')}
        />
      )}
      <Button
        variant={count === 0 || gif ? 'primary' : 'secondary'}
        icon={Folder}
        label={t('importing:fromFiles')}
        disabled={disabled}
        onPress={() => void (count > 0 ? search.findSources('fromFiles') : search.findSound())}
      />
      {count < (batchSize ?? project.sources.length) && (
        <Button variant="quiet" label={t('missing.openAnyway')} disabled={disabled} onPress={() => onReopen(true)} />
      )}
      {hasResult(project) && (
        <Button
          variant="quiet"
          label={t('missing.view')}
          onPress={() => navigation.navigate(resultRoute(project), { projectId: project.id })}
        />
      )}
      {state.status === 'asking' && (
        <ConfirmDialog
          title={t('missing.other.title', { count: others.length })}
          text={
            batchSize
              ? t('batch:missing.other')
              : t(project.show ? 'missing.other.slides' : 'missing.other.text', {
                  count: others.length,
                  name: others[0]?.found.name ?? '',
                })
          }
          confirmLabel={t('missing.other.confirm')}
          onConfirm={() => void search.answer(state.pairs, true)}
          onCancel={() => void search.answer(state.pairs, false)}
        />
      )}
    </EmptyState>
  );
});
