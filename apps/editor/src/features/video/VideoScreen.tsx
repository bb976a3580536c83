import type { VideoInfo } from '@video-stamp/model';
import Gauge from 'lucide-react-native/icons/gauge';
import Scissors from 'lucide-react-native/icons/scissors';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { useFramingTool } from '../../editing/framing/useFramingTool';
import { OpenProject } from '../../editing/OpenProject';
import { useSoundPicker } from '../../editing/sound/useSoundPicker';
import { playheadFor } from '../../editing/stage/usePlayhead';
import type { ScreenProps } from '../../navigation';
import { soundIcon, SoundPanel } from './SoundPanel';
import { SpeedPanel } from './SpeedPanel';
import { TrimPanel } from './TrimPanel';
import { VideoStore } from './VideoStore';

type Props = { editor: EditorStore; info: VideoInfo };

const VideoEditor = observer(function VideoEditor({ editor, info }: Props): ReactElement {
  const { t } = useTranslation('video');
  const [video] = useState(() => new VideoStore(editor, info, playheadFor(info)));
  const picker = useSoundPicker(editor.project.id, (audioUri) => video.change({ audioMode: 'replace', audioUri }));
  const tools = [
    { id: 'trim', label: t('tools.trim'), icon: Scissors, panel: <TrimPanel video={video} /> },
    useFramingTool(editor),
    { id: 'speed', label: t('tools.speed'), icon: Gauge, panel: <SpeedPanel video={video} /> },
    {
      id: 'sound',
      label: t('tools.sound'),
      icon: soundIcon(video.sound),
      panel: <SoundPanel video={video} picker={picker} />,
      warns: picker.problem !== null,
    },
  ];
  return <EditorFrame editor={editor} tools={tools} playhead={video.playhead} canExport={!picker.checking} />;
});

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) =>
        // An address can name a project of another kind.
        editor.info.kind === 'video' ? (
          <VideoEditor editor={editor} info={editor.info} />
        ) : (
          <EditorFrame editor={editor} tools={[]} canExport />
        )
      }
    </OpenProject>
  );
}
