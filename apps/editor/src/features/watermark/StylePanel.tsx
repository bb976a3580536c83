import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { TextStyleControls } from '../../editing/design/TextStyleControls';
import { Panel } from '../../editing/Panel';
import type { WatermarkStore } from './WatermarkStore';

export const StylePanel = observer(function StylePanel({ mark }: { mark: WatermarkStore }): ReactElement | null {
  const { words, editor } = mark;
  return (
    words && (
      <Panel>
        <TextStyleControls style={words.style} onChange={(style) => mark.adjust({ style })} onSettle={editor.settle} />
      </Panel>
    )
  );
});
