import { useNavigation } from '@react-navigation/native';
import type { OverlayLayer } from '@video-stamp/model';
import Layers from 'lucide-react-native/icons/layers';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorStore } from './EditorStore';
import { LayersPanel } from './layers/LayersPanel';
import { useHandOff } from './layers/useHandOff';
import type { GifPlayhead } from './stage/GifPlayhead';
import type { Playhead } from './stage/Playhead';
import { Stage } from './stage/Stage';
import type { Tool } from './ToolRow';
import { Unsaved } from './Unsaved';
import { Workbench } from './Workbench';

type Props = {
  editor: EditorStore;
  /** The kind of overlay that its tools work on, if any. */
  kind?: OverlayLayer['kind'];
  /** Layers follows them, and leads to the editors of overlays. */
  tools: readonly Tool[];
  /** Another name for Layers, where it is the only sign that a stamp or a watermark can be added. */
  layersAs?: Pick<Tool, 'label' | 'icon'>;
  /** False while the edit lacks something. The tool that can supply it should warn. */
  canExport: boolean;
  playhead?: Playhead;
  gifPlayhead?: GifPlayhead;
};

/** What every editor looks like: undo, redo and Export above the stage, and one panel over a row of tools. */
export const EditorFrame = observer(function EditorFrame({
  editor,
  kind,
  tools: own,
  layersAs,
  playhead,
  gifPlayhead,
  canExport,
}: Props): ReactElement {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const handOff = useHandOff(editor, kind, () => setChosenLabel(undefined));
  const selected = kind && editor.indexOf(kind);
  const layers = <LayersPanel editor={editor} selected={selected} handOff={handOff} />;
  const tools: Tool[] = [...own, { label: t('layers.title'), icon: Layers, ...layersAs, panel: layers }];

  const openExport = async (): Promise<void> => {
    // Export reads the project from the database.
    if (await editor.save()) navigation.navigate('Export', { projectId: editor.project.id });
  };

  return (
    <Workbench
      steps={editor}
      action={{ label: t('export'), disabled: !canExport, onPress: () => void openExport() }}
      tools={tools}
      chosenLabel={chosenLabel}
      onChoose={setChosenLabel}
    >
      <Stage
        source={editor.project.sources[0]}
        edit={editor.edit}
        playhead={playhead}
        gifPlayhead={gifPlayhead}
        overWhole={(tools.find(({ label }) => label === chosenLabel) ?? tools[0])?.overWhole}
        handling={{ selected, onPress: editor.select, onTap: handOff.open, onChange: editor.put }}
      />
      <Unsaved editor={editor} />
    </Workbench>
  );
});
