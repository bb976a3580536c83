import Images from 'lucide-react-native/icons/images';
import Music from 'lucide-react-native/icons/music';
import Ratio from 'lucide-react-native/icons/ratio';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { OpenProject } from '../../editing/OpenProject';
import type { SlidePlayhead } from '../../editing/slides/SlidePlayhead';
import { useSoundPicker } from '../../editing/sound/useSoundPicker';
import type { ScreenProps } from '../../navigation';
import { FramePanel } from './FramePanel';
import { MusicPanel } from './MusicPanel';
import { SlideshowStore } from './SlideshowStore';
import { SlidesPanel } from './SlidesPanel';

type Props = { editor: EditorStore; playhead: SlidePlayhead };

const SlideshowMaker = observer(function SlideshowMaker({ editor, playhead }: Props): ReactElement {
  const { t } = useTranslation('slideshow');
  const [store] = useState(() => new SlideshowStore(editor, playhead));
  useEffect(() => store.stopAdding, [store]);
  const picker = useSoundPicker(editor.project.id, (musicUri) => store.set({ musicUri, musicOffsetMs: 0 }));
  const tools = [
    {
      id: 'slides',
      label: t('tools.slides'),
      icon: Images,
      panel: <SlidesPanel store={store} />,
      warns: store.news.length > 0,
    },
    { id: 'frame', label: t('tools.frame'), icon: Ratio, panel: <FramePanel store={store} /> },
    {
      id: 'music',
      label: t('tools.music'),
      icon: Music,
      panel: <MusicPanel store={store} picker={picker} />,
      warns: picker.problem !== null,
    },
  ];
  return <EditorFrame editor={editor} tools={tools} canExport={!picker.checking && !store.adding} />;
});

export function SlideshowScreen({ route }: ScreenProps<'Slideshow'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) =>
        // An address can name a project of another kind.
        editor.slidePlayhead ? (
          <SlideshowMaker editor={editor} playhead={editor.slidePlayhead} />
        ) : (
          <EditorFrame editor={editor} tools={[]} canExport />
        )
      }
    </OpenProject>
  );
}
