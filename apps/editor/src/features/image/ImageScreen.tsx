import Blend from 'lucide-react-native/icons/blend';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shapes from 'lucide-react-native/icons/shapes';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { useFramingTool } from '../../editing/framing/useFramingTool';
import { OpenProject } from '../../editing/OpenProject';
import { Lens } from '../../editing/stage/Lens';
import type { Tool } from '../../editing/tool';
import type { ScreenProps } from '../../navigation';
import { AdjustPanel } from './AdjustPanel';
import { BlurOutlines } from './BlurOutlines';
import { BlurPanel } from './BlurPanel';
import { BlurStore } from './BlurStore';
import { FilterPanel } from './FilterPanel';
import { MarkUpPanel } from './MarkUpPanel';
import { MarkUpStore } from './MarkUpStore';

const ImageEditor = observer(function ImageEditor({ editor }: { editor: EditorStore }): ReactElement {
  const { t } = useTranslation('image');
  const [lens] = useState(() => new Lens(editor));
  const [blurs] = useState(() => new BlurStore(editor, lens));
  const [marks] = useState(() => new MarkUpStore(editor, lens));
  const tools: Tool[] = [
    { id: 'filter', label: t('tools.filter'), icon: Blend, panel: <FilterPanel editor={editor} /> },
    { id: 'adjust', label: t('tools.adjust'), icon: Sliders, panel: <AdjustPanel editor={editor} /> },
    { ...useFramingTool(editor), label: t('tools.crop') },
    {
      id: 'blur',
      label: t('tools.blur'),
      icon: EyeOff,
      panel: <BlurPanel store={blurs} />,
      surface: { tap: blurs.tap, drag: blurs.drag, over: (frame) => <BlurOutlines store={blurs} frame={frame} /> },
    },
    {
      id: 'markUp',
      label: t('tools.markUp'),
      icon: Shapes,
      panel: <MarkUpPanel store={marks} />,
      surface: { tap: marks.deselect },
      overlays: { kinds: ['text', 'sticker'], selected: marks.index, select: marks.select, deselect: marks.deselect },
    },
  ];
  return <EditorFrame editor={editor} tools={tools} lens={lens} canExport />;
});

export function ImageScreen({ route }: ScreenProps<'Image'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) =>
        // An address can name a project of another kind.
        editor.info.kind === 'image' ? (
          <ImageEditor editor={editor} />
        ) : (
          <EditorFrame editor={editor} tools={[]} canExport />
        )
      }
    </OpenProject>
  );
}
