import Blend from 'lucide-react-native/icons/blend';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Shapes from 'lucide-react-native/icons/shapes';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { useFramingTools } from '../../editing/framing/useFramingTools';
import { OpenProject } from '../../editing/OpenProject';
import { Lens } from '../../editing/stage/Lens';
import type { Tool } from '../../editing/ToolRow';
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
    { label: t('tools.filter'), icon: Blend, panel: <FilterPanel editor={editor} /> },
    { label: t('tools.adjust'), icon: Sliders, panel: <AdjustPanel editor={editor} /> },
    ...useFramingTools(editor).map((tool) => ({ ...tool, label: t('tools.crop') })),
    {
      label: t('tools.blur'),
      icon: EyeOff,
      panel: <BlurPanel store={blurs} />,
      surface: { tap: blurs.tap, drag: blurs.drag, over: (frame) => <BlurOutlines store={blurs} frame={frame} /> },
    },
    {
      label: t('tools.markUp'),
      icon: Shapes,
      panel: <MarkUpPanel store={marks} />,
      surface: { tap: marks.deselect },
      overlays: { kinds: ['text', 'sticker'], selected: marks.index, select: marks.select, deselect: marks.deselect },
    },
  ];
  const layersAs = { label: t('tools.stamp'), icon: Stamp };
  return <EditorFrame editor={editor} tools={tools} layersAs={layersAs} lens={lens} canExport />;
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
