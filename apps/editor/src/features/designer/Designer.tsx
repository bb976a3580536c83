import { toProblem, type Problem, type Template, type UnnamedDraft } from '@video-stamp/model';
import Layers from 'lucide-react-native/icons/layers';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Move from 'lucide-react-native/icons/move';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Palette from 'lucide-react-native/icons/palette';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LeaveGuard } from '../../components/LeaveGuard';
import { TemplateNameDialog } from '../../components/TemplateNameDialog';
import { DRAFT_IMAGES_FOLDER } from '../../data/paths';
import { TextSheet } from '../../editing/design/TextSheet';
import { StageAlert } from '../../editing/StageAlert';
import { toolById } from '../../editing/tool';
import { Waiting } from '../../editing/Waiting';
import { Workbench } from '../../editing/Workbench';
import { problemText } from '../../i18n';
import { pickImage } from '../../stores/pickImage';
import { saveTemplate } from '../../stores/saveTemplate';
import { BackgroundPanel } from './BackgroundPanel';
import { Canvas } from './Canvas';
import { DesignerStore } from './DesignerStore';
import { DraftKeeper } from './DraftKeeper';
import { LayersPanel } from './LayersPanel';
import { NoLayers } from './NoLayers';
import { PlacePanel } from './PlacePanel';
import { StartersPanel } from './StartersPanel';
import { StylePanel } from './StylePanel';

type Props = { template: Template | null; draft: UnnamedDraft | null; onSaved(template: Template): void };

export const Designer = observer(function Designer({ template, draft, onSaved }: Props): ReactElement {
  const { t } = useTranslation(['designer', 'templates']);
  const [designer] = useState(() => {
    const store = new DesignerStore(template);
    if (draft) store.open(draft);
    return store;
  });
  const [offering, setOffering] = useState(designer.hasChanges);
  const [toolId, setToolId] = useState<string>();
  const [readingImage, setReadingImage] = useState(false);
  const [naming, setNaming] = useState(false);
  const [saved, setSaved] = useState<Template | null>(null);
  const [refusal, setRefusal] = useState<Problem | null>(null);
  const [keeper] = useState(() => new DraftKeeper(designer, setRefusal));
  const { design, placement, chosen } = designer;

  useEffect(() => keeper.watch(), [keeper]);

  // It waits for the render that takes the guard away, which would otherwise ask before leaving.
  useEffect(() => {
    if (saved) onSaved(saved);
  }, [saved, onSaved]);

  const pick = (use: (uri: string) => void): void => {
    setRefusal(null);
    // A phone may end the app while its picker is in front.
    void keeper.keep();
    pickImage(DRAFT_IMAGES_FOLDER, setReadingImage).then(
      (uri) => uri !== null && use(uri),
      (error: unknown) => setRefusal(toProblem(error)),
    );
  };

  const finish = async (made: Template): Promise<void> => {
    await keeper.drop();
    setSaved(made);
  };

  const discardDraft = (): void => {
    designer.undo();
    void keeper.keep();
    setOffering(false);
  };

  const start = <NoLayers designer={designer} pickImage={pick} />;
  const tools = [
    {
      id: 'layers',
      label: t('tools.layers'),
      icon: Layers,
      panel: chosen ? <LayersPanel designer={designer} pickImage={pick} /> : start,
      scrollsItself: chosen !== undefined,
    },
    {
      id: 'style',
      label: t('tools.style'),
      icon: Palette,
      panel: chosen ? <StylePanel designer={designer} chosen={chosen} pickImage={pick} /> : start,
    },
    {
      id: 'place',
      label: t('tools.place'),
      icon: Move,
      panel: chosen ? <PlacePanel designer={designer} chosen={chosen} /> : start,
    },
    {
      id: 'background',
      label: t('tools.background'),
      icon: PaintBucket,
      panel: <BackgroundPanel designer={designer} />,
    },
    {
      id: 'starters',
      label: t('tools.starters'),
      icon: LayoutTemplate,
      panel: <StartersPanel onOpen={designer.open} />,
    },
  ];
  return (
    <Workbench
      steps={designer}
      action={{ label: t('save'), disabled: !design, onPress: () => setNaming(true) }}
      tools={tools}
      tool={toolById(tools, toolId)}
      onChoose={setToolId}
    >
      <Canvas designer={designer} showsChosen={toolId !== 'background' && toolId !== 'starters'} />
      {readingImage && <Waiting staged />}
      {refusal && (
        <StageAlert
          text={problemText(refusal)}
          action={{ label: t('templates:dismiss'), onPress: () => setRefusal(null) }}
        />
      )}
      {designer.typing && chosen?.layer.kind === 'text' && (
        <TextSheet initialText={chosen.layer.text} onChange={designer.type} onClose={designer.finishTyping} />
      )}
      {design && !saved && (
        <TemplateNameDialog
          visible={naming}
          initialName={template?.name ?? ''}
          onSave={(name) => saveTemplate({ name, design, placement }, template?.id).then(finish)}
          onCancel={() => setNaming(false)}
        />
      )}
      {designer.hasChanges && !saved && (
        <LeaveGuard
          title={t('leave.title')}
          text={t('leave.text')}
          confirmLabel={t('leave.confirm')}
          cancelLabel={t('leave.cancel')}
          onLeave={() => void keeper.drop()}
        />
      )}
      {offering && (
        <ConfirmDialog
          title={t('draft.title')}
          text={t('draft.text')}
          confirmLabel={t('draft.discard')}
          cancelLabel={t('draft.resume')}
          onConfirm={discardDraft}
          onCancel={() => setOffering(false)}
        />
      )}
    </Workbench>
  );
});
