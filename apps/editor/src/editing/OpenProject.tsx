import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { problemText } from '../i18n';
import type { EditorStore } from './EditorStore';
import { MissingFiles } from './missing/MissingFiles';
import { holdEditor, type HeldEditor, type Opening } from './openEditor';
import { Waiting } from './Waiting';

type Props = { projectId: string; children(editor: EditorStore): ReactElement };

/** Opens a project for an editor, and stands in for that editor while it loads or if it cannot. Key it by the id. */
export function OpenProject({ projectId, children }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [opening, setOpening] = useState<Opening>({ status: 'loading' });
  const held = useRef<HeldEditor>(null);

  useEffect(() => {
    held.current = holdEditor(projectId);
    void held.current.opening.then(setOpening);
    return held.current.release;
  }, [projectId]);

  function reopen(despiteMissing: boolean): void {
    setOpening({ status: 'loading' });
    void held.current?.reopen(despiteMissing).then(setOpening);
  }

  if (opening.status === 'open') return children(opening.editor);
  return (
    <Screen>
      <Header />
      {opening.status === 'loading' ? (
        <Waiting />
      ) : opening.status === 'missing' ? (
        <MissingFiles
          key={JSON.stringify(opening.missing)}
          project={opening.project}
          missing={opening.missing}
          onReopen={reopen}
        />
      ) : (
        <EmptyState
          picture={<Icon icon={ImageOff} size="lg" tone="accentText" />}
          title={t(`${opening.status}.title`)}
          text={opening.status === 'failed' ? problemText(opening.problem) : t(`${opening.status}.text`)}
        >
          <Button
            variant="primary"
            label={t('home')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
