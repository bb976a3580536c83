import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation';
import { takeHandedFiles } from '../../stores/startImport';
import { findTool } from '../../tools';
import { ImportSteps } from './ImportSteps';
import { ImportStore } from './ImportStore';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('tools');
  const { tool: toolId, ...forEditor } = route.params;
  const tool = findTool(toolId);
  const [store] = useState(
    () => tool && new ImportStore(tool, (projectId) => navigation.replace(tool.editor, { ...forEditor, projectId })),
  );
  // Only a route that came from the address bar has a path. No tap came before it, so a browser would open no picker.
  const tapped = route.path === undefined;

  useEffect(() => {
    if (!store) return navigation.goBack();
    const handed = takeHandedFiles();
    if (handed) void store.fromHand(handed);
    else if (tapped) void (store.onlyGifs ? store.fromFiles() : store.fromLibrary());
    return () => store.stop();
  }, [store, tapped, navigation]);

  return (
    <Screen>
      <Header title={tool && t(`${tool.id}.name`)} />
      {store && <ImportSteps store={store} />}
    </Screen>
  );
}
