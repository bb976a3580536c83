import type { Size } from '@video-stamp/model';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RepeatButton } from '../../components/controls/RepeatButton';
import { StepperPill } from '../../components/controls/StepperPill';
import { space } from '../../theme/tokens';

type Way = -1 | 1;

type Props = {
  /** In pixels. */
  size: Size;
  canStep?(side: keyof Size, way: Way): boolean;
  onStep(side: keyof Size, way: Way): void;
  onSettle(): void;
};

/** Resizes a box without dragging. */
export function SizeSteppers({ size, canStep, onStep, onSettle }: Props): ReactElement {
  const { t } = useTranslation('framing');
  const button = (side: keyof Size, way: Way): ReactElement => (
    <RepeatButton
      icon={way < 0 ? Minus : Plus}
      label={t(`${side}.${way < 0 ? 'less' : 'more'}`)}
      disabled={canStep && !canStep(side, way)}
      onStep={() => onStep(side, way)}
      onSettle={onSettle}
    />
  );
  return (
    <View style={styles.rows}>
      {(['width', 'height'] as const).map((side) => (
        <StepperPill
          key={side}
          label={t(`${side}.name`)}
          valueText={t('pixels', { value: Math.round(size[side]) })}
          less={button(side, -1)}
          more={button(side, 1)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.xs } });
