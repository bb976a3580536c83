import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFrame } from '../../editing/EditorFrame';
import type { EditorStore } from '../../editing/EditorStore';
import { narrow } from '../../editing/narrow';
import { OpenProject } from '../../editing/OpenProject';
import { PositionPanel } from '../../editing/position/PositionPanel';
import type { ScreenProps } from '../../navigation';
import { ColourPanel } from './ColourPanel';
import { FontPanel } from './FontPanel';
import { FormatPanel } from './FormatPanel';
import { LinesPanel } from './LinesPanel';
import { TimePanel } from './TimePanel';
import { TimestampStore } from './TimestampStore';

const TimestampEditor = observer(function TimestampEditor({ editor }: { editor: EditorStore }): ReactElement {
  const { t } = useTranslation(['timestamp', 'editor']);
  const { batch, source } = editor;
  // One for each file, so that a time being typed never reaches the next.
  const { stamp } = useMemo(() => ({ source, stamp: new TimestampStore(editor) }), [editor, source]);
  const warns = narrow(() => !stamp.hasTime || stamp.skipsSlide || stamp.notices.length > 0);
  const tools = [
    { id: 'time', label: t('tools.time'), icon: Clock, panel: <TimePanel stamp={stamp} />, warns },
    { id: 'format', label: t('tools.format'), icon: CalendarDays, panel: <FormatPanel stamp={stamp} /> },
    { id: 'lines', label: t('tools.lines'), icon: List, panel: <LinesPanel stamp={stamp} /> },
    { id: 'font', label: t('tools.font'), icon: Type, panel: <FontPanel stamp={stamp} /> },
    { id: 'colour', label: t('tools.colour'), icon: Palette, panel: <ColourPanel stamp={stamp} /> },
    {
      id: 'position',
      label: t('editor:position.title'),
      icon: Move,
      panel: <PositionPanel editor={editor} index={stamp.index} />,
    },
  ];
  const length = narrow(() => editor.edit.overlays.length);
  const askedLater = narrow(() => batch !== undefined && !stamp.start);
  const hasStamp = stamp.index < length;
  return (
    <EditorFrame
      editor={editor}
      kind="timestamp"
      tools={hasStamp ? tools : []}
      canExport={hasStamp ? stamp.hasTime || askedLater : length > 0}
    />
  );
});

export function TimestampScreen({ route }: ScreenProps<'Timestamp'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} projectId={projectId}>
      {(editor) => <TimestampEditor editor={editor} />}
    </OpenProject>
  );
}
