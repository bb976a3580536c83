import type { Point } from '@video-stamp/model';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RepeatButton } from '../../components/controls/RepeatButton';
import { radius } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { pad } from './pad';

const ARROWS = {
  up: { icon: ChevronUp, x: 0, y: -1 },
  left: { icon: ChevronLeft, x: -1, y: 0 },
  right: { icon: ChevronRight, x: 1, y: 0 },
  down: { icon: ChevronDown, x: 0, y: 1 },
};

type Nudging = { onNudge(steps: Point): void; onSettle(): void };

function Arrow({ way, onNudge, onSettle }: Nudging & { way: keyof typeof ARROWS }): ReactElement {
  const { t } = useTranslation('editor');
  const { icon, ...steps } = ARROWS[way];
  const label = t(`position.nudge.${way}`);
  return <RepeatButton icon={icon} label={label} onStep={() => onNudge(steps)} onSettle={onSettle} style={pad.cell} />;
}

/** Four arrows around a button. */
export function NudgePad({
  label,
  children,
  ...nudging
}: Nudging & { label: string; children: ReactElement }): ReactElement {
  const palette = usePalette();
  const gap = <View style={pad.cell} />;
  return (
    <View role="group" aria-label={label} style={pad.grid}>
      <View style={[pad.ground, styles.round, { backgroundColor: palette.raised }]} />
      {gap}
      <Arrow way="up" {...nudging} />
      {gap}
      <Arrow way="left" {...nudging} />
      <View style={[pad.cell, styles.round, { backgroundColor: palette.ground }]}>{children}</View>
      <Arrow way="right" {...nudging} />
      {gap}
      <Arrow way="down" {...nudging} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill } });
