import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { MarkSliders } from '../../editing/design/MarkSliders';
import { Panel } from '../../editing/Panel';
import type { WatermarkStore } from './WatermarkStore';

export const AdjustPanel = observer(function AdjustPanel({ mark }: { mark: WatermarkStore }): ReactElement | null {
  const { layer, editor } = mark;
  return (
    layer && (
      <Panel>
        <MarkSliders stacked layer={layer} onChange={mark.adjust} onSettle={editor.settle} />
      </Panel>
    )
  );
});
