import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { resultKind } from '../../components/projects/describe';
import { Screen } from '../../components/Screen';
import type { Project } from '../../data/projects.types';
import type { ScreenProps } from '../../navigation';
import { gallery } from '../../platform/gallery';
import { nameOf } from '../../platform/pathParts';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { BatchExport } from './batch/BatchExport';
import { Delivery } from './Delivery';
import { DeliveryTrouble } from './DeliveryTrouble';
import { ExportedMedia } from './ExportedMedia';
import { Gone } from './Gone';
import { useProject } from './useProject';

const Viewer = observer(function Viewer({ project, path }: { project: Project; path: string }): ReactElement {
  const { t } = useTranslation('exporting');
  const { stage } = usePalette();
  const [delivery] = useState(() => new Delivery(project, path));
  return (
    <>
      <Header title={nameOf(path)}>
        {delivery.canShare && <IconButton icon={Share} label={t('share')} onPress={() => void delivery.share()} />}
        <IconButton
          icon={Download}
          label={t('save')}
          disabled={delivery.status === 'saving'}
          onPress={() => void delivery.save()}
        />
      </Header>
      <View style={[styles.stage, { backgroundColor: stage }]}>
        <ExportedMedia path={path} kind={resultKind(project)} />
        <View style={styles.news}>
          {delivery.status === 'saving' && <Banner kind="busy" text={t('saving')} />}
          {delivery.status === 'saved' && <Banner kind="info" text={t(`saved.${gallery.destination}`)} />}
          <DeliveryTrouble problem={delivery.problem} denied={delivery.status === 'denied'} />
        </View>
      </View>
    </>
  );
});

/** Shows the exported file itself, so that the user sees just what others will get. */
export function ViewerScreen({ route }: ScreenProps<'Viewer'>): ReactElement {
  const { t } = useTranslation('exporting');
  const project = useProject(route.params.projectId);
  if (typeof project === 'object' && project.batchSize)
    return (
      <Screen>
        <BatchExport key={project.id} project={project} />
      </Screen>
    );
  return (
    <Screen>
      {typeof project === 'object' && project.state.status === 'done' ? (
        <Viewer key={project.state.outputUri} project={project} path={project.state.outputUri} />
      ) : (
        <>
          <Header />
          {project !== 'loading' && <Gone title={t('gone.title')} text={t('gone.text')} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  news: { position: 'absolute', top: space.md, left: space.lg, right: space.lg, gap: space.sm },
});
