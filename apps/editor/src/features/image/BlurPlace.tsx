import { blurBounds, frameOf, MOVE, type BlurLayer, type Size } from '@video-stamp/model';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RepeatButton } from '../../components/controls/RepeatButton';
import { StepperPill } from '../../components/controls/StepperPill';
import { Icon } from '../../components/Icon';
import { NudgePad } from '../../editing/position/NudgePad';
import { space } from '../../theme/tokens';
import type { BlurStore } from './BlurStore';

const GRIPS = { width: { x: 1, y: 0 }, height: { x: 0, y: 1 } } as const;

/** Moves and resizes a blur without dragging. */
export function BlurPlace({ store, blur }: { store: BlurStore; blur: BlurLayer }): ReactElement {
  const { t } = useTranslation(['framing', 'image']);
  const { editor } = store;
  const box = blurBounds(blur, frameOf(editor.info, editor.edit));
  const stepper = (side: keyof Size): ReactElement => {
    const button = (name: 'less' | 'more', way: number): ReactElement => (
      <RepeatButton
        icon={way < 0 ? Minus : Plus}
        label={t(`${side}.${name}`)}
        onStep={() => store.step(GRIPS[side], { x: way, y: way })}
        onSettle={editor.settle}
      />
    );
    const valueText = t('pixels', { value: Math.round(box[side]) });
    return (
      <StepperPill label={t(`${side}.name`)} valueText={valueText} less={button('less', -1)} more={button('more', 1)} />
    );
  };
  return (
    <View style={styles.halves}>
      {blur.shape !== 'brush' && (
        <View style={styles.rows}>
          {stepper('width')}
          {stepper('height')}
        </View>
      )}
      <NudgePad label={t('image:pages.move')} onNudge={(steps) => store.step(MOVE, steps)} onSettle={editor.settle}>
        <Icon icon={Move} size="sm" tone="muted" />
      </NudgePad>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  rows: { flex: 1, gap: space.sm },
});
