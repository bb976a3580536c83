import { useNavigation } from '@react-navigation/native';
import { frameOf, ORDINARY_PICTURE, type OverlayLayer } from '@video-stamp/model';
import Layers from 'lucide-react-native/icons/layers';
import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lastStyle } from '../data/lastStyle';
import { BatchBar } from './batch/BatchBar';
import { EditorStage } from './EditorStage';
import type { EditorStore } from './EditorStore';
import { LayersPanel } from './layers/LayersPanel';
import { useHandOff } from './layers/useHandOff';
import { narrow } from './narrow';
import type { GifPlayhead } from './stage/GifPlayhead';
import type { Lens } from './stage/Lens';
import type { Playhead } from './stage/Playhead';
import { toolById, type Tool } from './tool';

import { Unsaved } from './Unsaved';
import { Workbench } from './Workbench';

type Props = {
  editor: EditorStore;
  /** The kind of overlay that its tools work on, if any. */
  kind?: OverlayLayer['kind'];
  /** Layers follows them, and leads to the editors of overlays. */
  tools: readonly Tool[];
  /** False while the edit lacks something. The tool that can supply it should warn. */
  canExport: boolean;
  playhead?: Playhead;
  gifPlayhead?: GifPlayhead;
  lens?: Lens;
};

/** What every editor looks like: undo, redo and Export above the stage, and one panel over a row of tools. */
export const EditorFrame = observer(function EditorFrame({
  editor,
  kind,
  tools: own,
  playhead,
  gifPlayhead,
  lens,
  canExport,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const handOff = useHandOff(editor, kind, () => setChosenId(undefined));
  const selected = narrow(() => kind && editor.indexOf(kind));
  /** Gives an overlay to this editor's tool for it, or else to `other`. */
  const toToolOr =
    (other: (index: number) => void) =>
    (index: number): void => {
      const layer = editor.edit.overlays[index];
      const owner = layer && own.find(({ overlays }) => overlays?.kinds.includes(layer.kind));
      if (!owner) return other(index);
      owner.overlays?.select(index);
      setChosenId(owner.id);
    };
  const open = toToolOr(handOff.open);
  const layers = <LayersPanel editor={editor} selected={selected} handOff={{ ...handOff, open }} />;
  // An editor of the picture itself has no other sign that a stamp or a watermark can be added.
  const layersLook = kind ? { label: t('layers.title'), icon: Layers } : { label: t('layers.stamp'), icon: Stamp };
  const tools: Tool[] = [...own, { id: 'layers', ...layersLook, panel: layers }];
  const tool = toolById(tools, chosenId);

  const { batch } = editor;
  const handling = {
    onSwipe: batch && ((by: number): void => batch.show(batch.index + by)),
    selected: tool?.overlays?.selected ?? selected,
    // Choosing it again would draw the whole editor just as a drag begins.
    onPress: toToolOr((index) => index !== selected && editor.select(index)),
    onTap: open,
    onTapBeside: tool?.overlays?.deselect,
    onChange: editor.put,
    onMeasure: editor.measure,
  };

  const openExport = async (): Promise<void> => {
    await (batch
      ? lastStyle.remember(batch.shared, ORDINARY_PICTURE)
      : lastStyle.remember(editor.edit, frameOf(editor.info, editor.edit)));
    // Export reads the project from the database.
    if (await editor.save())
      navigation.navigate(batch?.doubtful.length ? 'BatchTimes' : 'Export', { projectId: editor.project.id });
  };

  return (
    <Workbench
      steps={editor}
      action={{
        label: t('export'),
        disabled: !canExport || narrow(() => batch?.included.length === 0),
        onPress: () => void openExport(),
      }}
      tools={tools}
      tool={tool}
      onChoose={setChosenId}
    >
      <EditorStage
        editor={editor}
        playhead={playhead}
        gifPlayhead={gifPlayhead}
        overWhole={tool?.overWhole}
        lens={lens}
        surface={tool?.surface}
        handling={handling}
      />
      {batch && <BatchBar batch={batch} />}
      <Unsaved editor={editor} />
    </Workbench>
  );
});
