import { toProblem, type Problem, type Template } from '@video-stamp/model';
import Layers from 'lucide-react-native/icons/layers';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Move from 'lucide-react-native/icons/move';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Palette from 'lucide-react-native/icons/palette';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LeaveGuard } from '../../components/LeaveGuard';
import { TemplateNameDialog } from '../../components/TemplateNameDialog';
import { DRAFT_IMAGES_FOLDER } from '../../data/paths';
import { templates } from '../../data/templates';
import { TextSheet } from '../../editing/design/TextSheet';
import { Workbench } from '../../editing/Workbench';
import { problemText } from '../../i18n';
import { pickImage } from '../../stores/pickImage';
import { space } from '../../theme/tokens';
import { BackgroundPanel } from './BackgroundPanel';
import { Canvas } from './Canvas';
import { DesignerStore } from './DesignerStore';
import { LayersPanel } from './LayersPanel';
import { PlacePanel } from './PlacePanel';
import { StartersPanel } from './StartersPanel';
import { StylePanel } from './StylePanel';

type Props = { template: Template | null; onSaved(template: Template): void };

export const Designer = observer(function Designer({ template, onSaved }: Props): ReactElement {
  const { t } = useTranslation(['designer', 'templates']);
  const [designer] = useState(() => new DesignerStore(template));
  const [tool, setTool] = useState<string>();
  const [naming, setNaming] = useState(false);
  const [saved, setSaved] = useState<Template | null>(null);
  const [refusal, setRefusal] = useState<Problem | null>(null);
  const { design, placement, chosen } = designer;

  // It waits for the render that takes the guard away, which would otherwise ask before leaving.
  useEffect(() => {
    if (saved) onSaved(saved);
  }, [saved, onSaved]);

  const pick = (use: (uri: string) => void): void => {
    setRefusal(null);
    pickImage(DRAFT_IMAGES_FOLDER).then(
      (uri) => uri !== null && use(uri),
      (error: unknown) => setRefusal(toProblem(error)),
    );
  };

  const tools = [
    {
      label: t('tools.layers'),
      icon: Layers,
      panel: <LayersPanel designer={designer} pickImage={pick} />,
      scrollsItself: true,
    },
    { label: t('tools.style'), icon: Palette, panel: <StylePanel designer={designer} pickImage={pick} /> },
    { label: t('tools.place'), icon: Move, panel: <PlacePanel designer={designer} /> },
    { label: t('tools.background'), icon: PaintBucket, panel: <BackgroundPanel designer={designer} /> },
    { label: t('tools.starters'), icon: LayoutTemplate, panel: <StartersPanel onOpen={designer.openStarter} /> },
  ];
  return (
    <Workbench
      title={template?.name ?? t('title')}
      steps={designer}
      action={{ label: t('save'), disabled: !design, onPress: () => setNaming(true) }}
      tools={tools}
      chosenLabel={tool}
      onChoose={setTool}
    >
      <Canvas designer={designer} showsChosen={tool !== t('tools.background') && tool !== t('tools.starters')} />
      {refusal && (
        <View style={styles.banner}>
          <Banner
            kind="error"
            text={problemText(refusal)}
            action={{ label: t('templates:dismiss'), onPress: () => setRefusal(null) }}
          />
        </View>
      )}
      {designer.typing && chosen?.layer.kind === 'text' && (
        <TextSheet initialText={chosen.layer.text} onChange={designer.type} onClose={designer.finishTyping} />
      )}
      {design && !saved && (
        <TemplateNameDialog
          visible={naming}
          initialName={template?.name ?? ''}
          onSave={(name) => templates.save({ name, design, placement }, template?.id).then(setSaved)}
          onCancel={() => setNaming(false)}
        />
      )}
      {designer.hasChanges && !saved && (
        <LeaveGuard
          title={t('leave.title')}
          text={t('leave.text')}
          confirmLabel={t('leave.confirm')}
          cancelLabel={t('leave.cancel')}
        />
      )}
    </Workbench>
  );
});

const styles = StyleSheet.create({ banner: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm } });
