import type { GifInfo } from '@video-stamp/model';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { useFramingTool } from '../../editing/framing/useFramingTool';
import { OpenProject } from '../../editing/OpenProject';
import { GifPlayhead } from '../../editing/stage/GifPlayhead';
import type { ScreenProps } from '../../navigation';
import { FramesPanel } from './FramesPanel';

function GifEditor({ editor, info }: { editor: EditorStore; info: GifInfo }): ReactElement {
  const { t } = useTranslation('gif');
  const [playhead] = useState(() => new GifPlayhead(info));
  const trim = {
    id: 'trim',
    label: t('trim'),
    icon: Scissors,
    panel: <FramesPanel editor={editor} playhead={playhead} />,
  };
  return <EditorFrame editor={editor} tools={[trim, useFramingTool(editor)]} gifPlayhead={playhead} canExport />;
}

export function GifScreen({ route }: ScreenProps<'Gif'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) =>
        // An address can name a project of another kind.
        editor.info.kind === 'gif' ? (
          <GifEditor editor={editor} info={editor.info} />
        ) : (
          <EditorFrame editor={editor} tools={[]} canExport />
        )
      }
    </OpenProject>
  );
}
