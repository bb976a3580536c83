import { blurBounds, frameOf, MOVE, type BlurLayer } from '@video-stamp/model';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Halves } from '../../components/controls/Halves';
import { Icon } from '../../components/Icon';
import { NudgePad } from '../../editing/position/NudgePad';
import { SizeSteppers } from '../../editing/position/SizeSteppers';
import type { BlurStore } from './BlurStore';

const GRIPS = { width: { x: 1, y: 0 }, height: { x: 0, y: 1 } } as const;

/** Moves and resizes a blur without dragging. */
export function BlurPlace({ store, blur }: { store: BlurStore; blur: BlurLayer }): ReactElement {
  const { t } = useTranslation('image');
  const { editor } = store;
  const box = blurBounds(blur, frameOf(editor.info, editor.edit));
  return (
    <Halves>
      {blur.shape !== 'brush' && (
        <SizeSteppers
          size={box}
          onStep={(side, way) => store.step(GRIPS[side], { x: way, y: way })}
          onSettle={editor.settle}
        />
      )}
      <NudgePad label={t('pages.move')} onNudge={(steps) => store.step(MOVE, steps)} onSettle={editor.settle}>
        <Icon icon={Move} size="sm" tone="muted" />
      </NudgePad>
    </Halves>
  );
}
