import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Droplet from 'lucide-react-native/icons/droplet';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkSliders } from '../../editing/design/MarkSliders';
import { TextStyleControls } from '../../editing/design/TextStyleControls';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { OpenProject } from '../../editing/OpenProject';
import { Panel } from '../../editing/Panel';
import { PositionPanel } from '../../editing/position/PositionPanel';
import type { ScreenProps } from '../../navigation';
import { MarkPanel } from './MarkPanel';
import { RepeatPanel } from './RepeatPanel';
import { WatermarkStore } from './WatermarkStore';

type Props = ScreenProps<'Watermark'> & { editor: EditorStore };

const WatermarkEditor = observer(function WatermarkEditor({ editor, route, navigation }: Props): ReactElement {
  const { t } = useTranslation(['watermark', 'editor']);
  const [mark] = useState(() => new WatermarkStore(editor));
  const { applyTemplateId } = route.params;
  useEffect(() => {
    if (applyTemplateId === undefined) return;
    // Cleared, so that a reload does not apply it again over later changes.
    navigation.setParams({ applyTemplateId: undefined });
    void mark.applyTemplate(applyTemplateId);
  }, [applyTemplateId, mark, navigation]);

  const { layer, words } = mark;
  const stylePanel = words && (
    <Panel>
      <TextStyleControls style={words.style} onChange={(style) => mark.adjust({ style })} onSettle={editor.settle} />
    </Panel>
  );
  const tools = [
    { id: 'mark', label: t('tools.mark'), icon: Droplet, panel: <MarkPanel mark={mark} /> },
    ...(stylePanel ? [{ id: 'style', label: t('tools.style'), icon: Palette, panel: stylePanel }] : []),
    ...(layer
      ? [
          {
            id: 'adjust',
            label: t('tools.adjust'),
            icon: Sliders,
            panel: (
              <Panel>
                <MarkSliders stacked layer={layer} onChange={mark.adjust} onSettle={editor.settle} />
              </Panel>
            ),
          },
          {
            id: 'position',
            label: t('editor:position.title'),
            icon: Move,
            panel: <PositionPanel editor={editor} index={mark.index} />,
          },
          {
            id: 'repeat',
            label: t('tools.repeat'),
            icon: LayoutGrid,
            panel: <RepeatPanel mark={mark} layer={layer} />,
          },
        ]
      : []),
  ];
  return <EditorFrame editor={editor} kind="watermark" tools={tools} canExport={editor.edit.overlays.length > 0} />;
});

export function WatermarkScreen(screen: ScreenProps<'Watermark'>): ReactElement {
  const { projectId } = screen.route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) => <WatermarkEditor {...screen} editor={editor} />}
    </OpenProject>
  );
}
