import { ADJUSTMENTS } from '@video-stamp/model';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '../../components/controls/Slider';
import type { EditorStore } from '../../editing/EditorStore';
import { Panel } from '../../editing/Panel';

export const AdjustPanel = observer(function AdjustPanel({ editor }: { editor: EditorStore }): ReactElement {
  const { t } = useTranslation('image');
  return (
    <Panel>
      {ADJUSTMENTS.map((name) => {
        const value = Math.round(100 * editor.edit.adjust[name]);
        return (
          <Slider
            key={name}
            stacked
            label={t(`adjustments.${name}`)}
            value={value}
            valueText={value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`}
            min={-100}
            max={100}
            // A finger must be able to find 0 again.
            step={4}
            onChange={(to) =>
              editor.adjust({ ...editor.edit, adjust: { ...editor.edit.adjust, [name]: to / 100 + 0 } })
            }
            onSettle={editor.settle}
          />
        );
      })}
    </Panel>
  );
});
