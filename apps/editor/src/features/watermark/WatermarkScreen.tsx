import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Droplet from 'lucide-react-native/icons/droplet';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { narrow } from '../../editing/narrow';
import { OpenProject } from '../../editing/OpenProject';
import { PositionPanel } from '../../editing/position/PositionPanel';
import type { ScreenProps } from '../../navigation';
import { AdjustPanel } from './AdjustPanel';
import { MarkPanel } from './MarkPanel';
import { RepeatPanel } from './RepeatPanel';
import { StylePanel } from './StylePanel';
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

  const style = { id: 'style', label: t('tools.style'), icon: Palette, panel: <StylePanel mark={mark} /> };
  const placing = [
    { id: 'adjust', label: t('tools.adjust'), icon: Sliders, panel: <AdjustPanel mark={mark} /> },
    {
      id: 'position',
      label: t('editor:position.title'),
      icon: Move,
      panel: <PositionPanel editor={editor} index={mark.index} />,
    },
    { id: 'repeat', label: t('tools.repeat'), icon: LayoutGrid, panel: <RepeatPanel mark={mark} /> },
  ];
  const tools = [
    { id: 'mark', label: t('tools.mark'), icon: Droplet, panel: <MarkPanel mark={mark} /> },
    ...(mark.isText ? [style] : []),
    ...(mark.exists ? placing : []),
  ];
  const canExport = narrow(() => editor.edit.overlays.length > 0);
  return <EditorFrame editor={editor} kind="watermark" tools={tools} canExport={canExport} />;
});

export function WatermarkScreen(screen: ScreenProps<'Watermark'>): ReactElement {
  const { projectId } = screen.route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) => <WatermarkEditor {...screen} editor={editor} />}
    </OpenProject>
  );
}
